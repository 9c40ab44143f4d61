import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';

/** Returns a function that gives "800 clients · 1,200 policies", without a part that is 0. */
export function useCountFormatter(): (counts: {
  clientCount: number;
  policyCount: number;
}) => string {
  const { t } = useTranslation('transfer');
  return ({ clientCount, policyCount }) =>
    joinDetails([
      clientCount > 0 &&
        t('clientCount', {
          count: clientCount,
          number: formatNumber(clientCount),
        }),
      policyCount > 0 &&
        t('policyCount', {
          count: policyCount,
          number: formatNumber(policyCount),
        }),
    ]);
}
