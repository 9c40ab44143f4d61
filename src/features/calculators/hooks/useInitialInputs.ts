import { useState } from 'react';
import type { CalcRun, Client } from '../../../database/records';
import { getToday } from '../../../utils/dates';
import { calculateAge } from '../formulas/age';
import { useRecentFunds } from './useRecentItems';

/**
 * The values that replace the defaults of fields with the same name: a saved
 * calculation's inputs, or else the client's age and the fund that was used last.
 */
export function useInitialInputs(
  client: Client | null,
  calcRun: CalcRun | null,
): Record<string, unknown> {
  const [[lastFund]] = useRecentFunds();
  const [initialInputs] = useState(() => {
    const today = getToday();
    const birthDate =
      client?.dob && client.dob <= today ? client.dob : undefined;
    return (
      calcRun?.inputs ?? {
        fund: lastFund?.code,
        birthDate,
        currentAge: birthDate && calculateAge(birthDate, today).years,
      }
    );
  });
  return initialInputs;
}
