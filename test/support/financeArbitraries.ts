import fc from 'fast-check';
import { INPUT_LIMITS } from '../../src/utils/finance';

/** Whole rupees across every order of magnitude of the accepted range. */
export const amountArbitrary = fc
  .integer({ min: 0, max: 10 })
  .chain(exponent => fc.integer({ min: 1, max: 10 ** exponent }));

/** Hundredths of a percent across the accepted range. */
export const rateArbitrary = fc
  .integer({
    min: INPUT_LIMITS.ratePercent.min * 100,
    max: INPUT_LIMITS.ratePercent.max * 100,
  })
  .map(hundredths => hundredths / 100);

export const yearsArbitrary = fc.integer(INPUT_LIMITS.tenureYears);

export function assertProperty<Values>(
  property: fc.IProperty<Values>,
  runCount = 300,
): void {
  fc.assert(property, { seed: 4, numRuns: runCount });
}
