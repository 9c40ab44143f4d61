import type { CalendarDate } from '../../../utils/dates';
import bundledSchemeRates from '../defaults/scheme-rates.json';
import bundledTaxSlabs from '../defaults/tax-slabs.json';
import type { TaxSlab } from '../formulas/incomeTax';
import type { CalculatorContext, SchemeRate } from './definition';

// JSON imports widen string literals. A server test checks both files against their typed source.
export const DEFAULT_TAX_SLABS = bundledTaxSlabs as TaxSlab[];
export const DEFAULT_SCHEME_RATES = bundledSchemeRates as SchemeRate[];

function selectCompleteYears(taxSlabs: TaxSlab[]): TaxSlab[] {
  return taxSlabs.filter(({ fy, regime }) =>
    taxSlabs.some(other => other.fy === fy && other.regime !== regime),
  );
}

/** Prefers the server's rates, and falls back to the bundled ones where it has none. */
export function buildCalculatorContext(
  today: CalendarDate,
  serverTaxSlabs: TaxSlab[] = [],
  serverSchemeRates: SchemeRate[] = [],
): CalculatorContext {
  const taxSlabs = selectCompleteYears(serverTaxSlabs);
  const schemeRates = Object.fromEntries(
    [...DEFAULT_SCHEME_RATES, ...serverSchemeRates].map(rate => [
      rate.scheme,
      rate,
    ]),
  );
  return {
    today,
    taxSlabs: taxSlabs.length > 0 ? taxSlabs : DEFAULT_TAX_SLABS,
    schemeRates: schemeRates as CalculatorContext['schemeRates'],
  };
}
