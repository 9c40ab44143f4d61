import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState, Screen } from '../../../components/common';
import { useRecord } from '../../../hooks/api/useRecords';
import { combineQueries } from '../../../hooks/api/useRecordViews';
import { openTab } from '../../../navigation/navigationRef';
import type { ScreenProps } from '../../../navigation/types';
import { isCalculatorId, type CalculatorId } from '../catalog';
import { CalculatorSkeleton } from '../components/CalculatorSkeleton';
import { CalculatorView } from '../components/CalculatorView';
import { useRecentCalculators } from '../hooks/useRecentItems';

interface ClientCalculatorProps {
  calculatorId: CalculatorId;
  calcRunId?: string;
  clientId?: string;
}

/** Loads the saved calculation and its client before the form takes its initial values from them. */
function ClientCalculator({
  calculatorId,
  calcRunId,
  clientId,
}: ClientCalculatorProps): ReactElement {
  const { t } = useTranslation('calculators');
  const calcRunQuery = useRecord('calcRun', calcRunId);
  const clientQuery = useRecord(
    'client',
    clientId ?? calcRunQuery.data?.clientId,
  );
  const { data, error, refetch } = combineQueries({
    calcRun: calcRunQuery,
    client: clientQuery,
  });
  if (data) {
    return <CalculatorView calculatorId={calculatorId} {...data} />;
  }
  return (
    <Screen title={t(`names.${calculatorId}`)}>
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <CalculatorSkeleton />
      )}
    </Screen>
  );
}

export default function CalculatorScreen({
  route,
}: ScreenProps<'Calculator'>): ReactElement {
  const { t } = useTranslation('calculators');
  const { calculatorId, calcRunId, clientId } = route.params;
  const [, addRecentCalculator] = useRecentCalculators();
  useEffect(() => {
    if (isCalculatorId(calculatorId)) {
      addRecentCalculator(calculatorId);
    }
  }, [addRecentCalculator, calculatorId]);

  if (!isCalculatorId(calculatorId)) {
    return (
      <Screen title={t('list.title')}>
        <EmptyState
          icon="calculator-outline"
          title={t('screen.unknownTitle')}
          message={t('screen.unknownMessage')}
          action={{
            label: t('list.showAll'),
            onPress: () => openTab('Calculators'),
          }}
        />
      </Screen>
    );
  }
  // Navigating to this route while it is on top changes only its params; the key resets the form.
  const key = [calculatorId, calcRunId, clientId].join();
  return calcRunId || clientId ? (
    <ClientCalculator
      key={key}
      calculatorId={calculatorId}
      calcRunId={calcRunId}
      clientId={clientId}
    />
  ) : (
    <CalculatorView
      key={key}
      calculatorId={calculatorId}
      client={null}
      calcRun={null}
    />
  );
}
