type BmiCategory = 'underweight' | 'healthy' | 'overweight' | 'obese';

/** The WHO's adult categories; each starts at `minBmi`. */
export const BMI_BANDS = [
  { category: 'underweight', minBmi: 0 },
  { category: 'healthy', minBmi: 18.5 },
  { category: 'overweight', minBmi: 25 },
  { category: 'obese', minBmi: 30 },
] as const satisfies { category: BmiCategory; minBmi: number }[];

const HEALTHY_BMI = { min: 18.5, max: 24.9 };
const CENTIMETRES_PER_INCH = 2.54;
const INCHES_PER_FOOT = 12;

export function convertToCentimetres(feet: number, inches: number): number {
  return (feet * INCHES_PER_FOOT + inches) * CENTIMETRES_PER_INCH;
}

/** To the nearest half inch. */
export function convertToFeetAndInches(
  heightCm: number,
): Record<'feet' | 'inches', number> {
  const totalInches = Math.round((2 * heightCm) / CENTIMETRES_PER_INCH) / 2;
  return {
    feet: Math.floor(totalInches / INCHES_PER_FOOT),
    inches: totalInches % INCHES_PER_FOOT,
  };
}

interface BmiResult {
  /** Rounded to one decimal, so that the number shown agrees with `category`. */
  bmi: number;
  category: BmiCategory;
  minHealthyWeightKg: number;
  maxHealthyWeightKg: number;
}

export function calculateBmi({
  weightKg,
  heightCm,
}: {
  weightKg: number;
  heightCm: number;
}): BmiResult {
  const heightSquared = (heightCm / 100) ** 2;
  const bmi = Math.round((weightKg / heightSquared) * 10) / 10;
  const band = BMI_BANDS.filter(({ minBmi }) => bmi >= minBmi).pop();
  return {
    bmi,
    category: band?.category ?? 'underweight',
    minHealthyWeightKg: HEALTHY_BMI.min * heightSquared,
    maxHealthyWeightKg: HEALTHY_BMI.max * heightSquared,
  };
}
