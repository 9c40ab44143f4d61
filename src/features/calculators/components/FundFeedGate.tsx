import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../../api/errors';
import { Disclaimer, EmptyState, Screen } from '../../../components/common';
import { useFundSearch } from '../../../hooks/api/useFunds';
import { useCalculatorForm } from '../hooks/useCalculatorForm';
import { CalculatorSkeleton } from './CalculatorSkeleton';

interface FundFeedGateProps {
  title: string;
}

/** Shows "data unavailable" instead of a fund tool while the NAV feed is empty or out of reach. */
export function FundFeedGate({
  title,
  children,
}: PropsWithChildren<FundFeedGateProps>): ReactElement {
  const { t } = useTranslation(['calculators', 'common']);
  const { data, error, refetch } = useFundSearch('');
  // A fund that was opened before may be stored on the phone, so the form shows even offline.
  const hasKnownFund = Object.keys(useCalculatorForm().fundQueries).length > 0;
  if (data ? data.items.length > 0 : hasKnownFund) {
    return <>{children}</>;
  }
  return (
    <Screen title={title}>
      {data || error ? (
        <>
          <EmptyState
            icon={data ? 'analytics-outline' : 'cloud-offline-outline'}
            title={t('funds.unavailable')}
            message={data ? t('funds.emptyFeed') : getErrorMessage(error)}
            action={{ label: t('common:actions.retry'), onPress: refetch }}
          />
          <Disclaimer />
        </>
      ) : (
        <CalculatorSkeleton />
      )}
    </Screen>
  );
}
