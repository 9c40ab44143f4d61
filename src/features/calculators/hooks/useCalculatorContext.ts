import { useMemo } from 'react';
import { useSchemeRates, useTaxSlabs } from '../../../hooks/api/useRates';
import { useToday } from '../../../hooks/useNow';
import { buildCalculatorContext } from '../model/context';
import type { CalculatorContext } from '../model/definition';

/** Never waits for the network: the bundled rates apply until the cached or fetched ones arrive. */
export function useCalculatorContext(): CalculatorContext {
  const today = useToday();
  const taxSlabs = useTaxSlabs().data;
  const schemeRates = useSchemeRates().data;
  return useMemo(
    () => buildCalculatorContext(today, taxSlabs, schemeRates),
    [today, taxSlabs, schemeRates],
  );
}
