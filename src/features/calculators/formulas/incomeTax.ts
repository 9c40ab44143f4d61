import type { Schemas } from '../../../api/types';

export type TaxSlab = Schemas['TaxSlab'];

export interface SlabCharge {
  from: number;
  upTo: number | null;
  ratePct: number;
  tax: number;
}

export interface IncomeTaxResult {
  /** Rounded to a multiple of 10. */
  taxableIncome: number;
  /** Only the slabs that the income reaches. */
  slabCharges: SlabCharge[];
  slabTax: number;
  rebate: number;
  rebateRelief: number;
  surcharge: number;
  surchargeRelief: number;
  cess: number;
  /** Rounded to a multiple of 10. */
  totalTax: number;
}

/** Sections 288A and 288B: discard the paise, then round to the nearest 10 with 5 rounding up. */
export function roundToTenRupees(amount: number): number {
  const wholeRupees = Math.floor(Math.round(amount * 100) / 100);
  return Math.round(wholeRupees / 10) * 10;
}

function selectSlabs(taxSlab: TaxSlab, ageYears: number): TaxSlab['slabs'] {
  const ageBand = taxSlab.ageBands
    .filter(band => ageYears >= band.minAgeYears)
    .pop();
  return ageBand?.slabs ?? taxSlab.slabs;
}

function listSlabCharges(
  income: number,
  slabs: TaxSlab['slabs'],
): SlabCharge[] {
  return slabs
    .map(({ upTo, ratePct }, index) => {
      const from = slabs[index - 1]?.upTo ?? 0;
      const incomeInSlab = Math.min(income, upTo ?? income) - from;
      return { from, upTo, ratePct, tax: (incomeInSlab * ratePct) / 100 };
    })
    .filter(({ from }) => income > from);
}

function sumSlabTax(slabCharges: SlabCharge[]): number {
  return slabCharges.reduce((sum, { tax }) => sum + tax, 0);
}

/** The relief keeps the extra tax above a threshold within the extra income. */
function calculateSurcharge(
  income: number,
  tax: number,
  slabs: TaxSlab['slabs'],
  surcharges: TaxSlab['surcharges'],
): Pick<IncomeTaxResult, 'surcharge' | 'surchargeRelief'> {
  const reachedBands = surcharges.filter(band => income > band.aboveIncome);
  const band = reachedBands.pop();
  if (!band) {
    return { surcharge: 0, surchargeRelief: 0 };
  }
  const lowerRatePct = reachedBands.pop()?.ratePct ?? 0;
  const taxAtThreshold = sumSlabTax(listSlabCharges(band.aboveIncome, slabs));
  const maxPayable =
    (taxAtThreshold * (100 + lowerRatePct)) / 100 + (income - band.aboveIncome);
  const surcharge = (tax * band.ratePct) / 100;
  return {
    surcharge,
    surchargeRelief: Math.max(0, tax + surcharge - maxPayable),
  };
}

/** Applies, in order: slabs, the rebate or its relief, surcharge and its relief, and cess. */
export function calculateIncomeTax(
  input: { taxableIncome: number; ageYears: number },
  taxSlab: TaxSlab,
): IncomeTaxResult {
  const taxableIncome = roundToTenRupees(Math.max(0, input.taxableIncome));
  const slabs = selectSlabs(taxSlab, input.ageYears);
  const slabCharges = listSlabCharges(taxableIncome, slabs);
  const slabTax = sumSlabTax(slabCharges);

  const incomeAboveLimit = taxableIncome - taxSlab.rebateLimit;
  const rebate =
    incomeAboveLimit <= 0 ? Math.min(slabTax, taxSlab.maxRebate) : 0;
  const rebateRelief =
    incomeAboveLimit > 0 && taxSlab.hasRebateRelief
      ? Math.max(0, slabTax - incomeAboveLimit)
      : 0;
  const taxAfterRebate = slabTax - rebate - rebateRelief;

  const { surcharge, surchargeRelief } = calculateSurcharge(
    taxableIncome,
    taxAfterRebate,
    slabs,
    taxSlab.surcharges,
  );
  const taxBeforeCess = taxAfterRebate + surcharge - surchargeRelief;
  const cess = (taxBeforeCess * taxSlab.cessPct) / 100;

  return {
    taxableIncome,
    slabCharges,
    slabTax,
    rebate,
    rebateRelief,
    surcharge,
    surchargeRelief,
    cess,
    totalTax: roundToTenRupees(taxBeforeCess + cess),
  };
}
