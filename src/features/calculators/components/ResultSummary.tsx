import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage, getResponseStatus } from '../../../api/errors';
import { Card, EmptyState } from '../../../components/common';
import { useCalculatorForm } from '../hooks/useCalculatorForm';
import { HeroSkeleton } from './CalculatorSkeleton';
import { ResultHero } from './ResultHero';

/** The result card, or the loading or error state of a chosen fund. */
export function ResultSummary(): ReactElement {
  const form = useCalculatorForm();
  const { t } = useTranslation(['calculators', 'common']);
  const unloadedQuery = Object.values(form.fundQueries).find(
    query => !query?.data,
  );

  if (unloadedQuery?.error) {
    const isWithdrawn = getResponseStatus(unloadedQuery.error) === 404;
    return (
      <Card>
        <EmptyState
          isCompact
          icon="cloud-offline-outline"
          title={t('funds.unavailable')}
          message={
            isWithdrawn
              ? t('funds.withdrawnFund')
              : getErrorMessage(unloadedQuery.error)
          }
          action={
            isWithdrawn
              ? undefined
              : {
                  label: t('common:actions.retry'),
                  onPress: unloadedQuery.refetch,
                }
          }
        />
      </Card>
    );
  }
  if (unloadedQuery) {
    return <HeroSkeleton />;
  }
  const hasErrors = Object.keys(form.errors).length > 0;
  return (
    <ResultHero
      result={form.calculation?.result}
      hint={t(hasErrors ? 'screen.correctInput' : 'screen.chooseFund')}
    />
  );
}
