import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Card,
  Disclaimer,
  HeroCard,
  HeroStatistics,
  HeroValue,
  IconButton,
  Screen,
} from '../../../components/common';
import {
  CoverageRing,
  RecordLoader,
  ValueRow,
} from '../../../components/records';
import type { NeedsAnalysis } from '../../../database/records';
import { useRecord } from '../../../hooks/api/useRecords';
import { useLanguage } from '../../../hooks/useLanguage';
import type { ScreenProps } from '../../../navigation/types';
import { summarizeCover } from '../../../utils/cover';
import { formatDate } from '../../../utils/dates';
import { formatRupeesInWords, formatRupees } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';

function NeedsAnalysisResult({
  analysis,
}: {
  analysis: NeedsAnalysis;
}): ReactElement {
  const { t } = useTranslation('clients');
  const language = useLanguage();
  const name = useRecord('client', analysis.clientId).data?.name ?? '';
  const {
    hlv,
    gap,
    liabilities,
    existingCover,
    workingYearCount,
    discountRatePct,
  } = analysis;
  const { requiredCover, protectedPercent } = summarizeCover(analysis);
  const formatInWords = (amount: number): string =>
    formatRupeesInWords(amount, language);
  return (
    <>
      <AppText variant="smallStrong" tone="textSecondary">
        {joinDetails([name, formatDate(analysis.createdAt, language)])}
      </AppText>
      <HeroCard>
        <HeroValue
          caption={t('needs.gap')}
          value={gap > 0 ? formatInWords(gap) : t('needs.noGap')}
        />
        <HeroStatistics
          statistics={[
            {
              label: t('needs.requiredCover'),
              value: formatInWords(requiredCover),
            },
            {
              label: t('needs.existingCover'),
              value: formatInWords(existingCover),
            },
          ]}
        />
      </HeroCard>
      <Card title={t('needs.protectedShare', { percent: protectedPercent })}>
        <CoverageRing
          percent={protectedPercent}
          caption={t('needs.protected')}
          covered={{ label: t('needs.existingCover'), amount: existingCover }}
          missing={{ label: t('needs.gap'), amount: gap }}
        />
      </Card>
      <Card title={t('needs.working')}>
        <AppText>
          {t('needs.explanation', {
            name,
            contribution: formatInWords(analysis.income - analysis.expenses),
            humanLifeValue: formatInWords(hlv),
          })}
        </AppText>
        <ValueRow label={t('needs.humanLifeValue')} value={formatRupees(hlv)} />
        <ValueRow
          label={t('needs.liabilities')}
          value={`+ ${formatRupees(liabilities)}`}
        />
        <ValueRow
          label={t('needs.existingCover')}
          value={`− ${formatRupees(existingCover)}`}
        />
        <ValueRow label={t('needs.gap')} value={formatRupees(gap)} isTotal />
      </Card>
      {workingYearCount !== null && discountRatePct !== null && (
        <AppText variant="caption" tone="textSecondary" align="center">
          {t('needs.assumptions', {
            yearCount: workingYearCount,
            ratePercent: discountRatePct,
          })}
        </AppText>
      )}
      <Disclaimer />
    </>
  );
}

export default function NeedsAnalysisScreen({
  route,
  navigation,
}: ScreenProps<'NeedsAnalysis'>): ReactElement {
  const { t } = useTranslation('clients');
  return (
    <RecordLoader
      entity="needsAnalysis"
      id={route.params.analysisId}
      title={t('needs.title')}
    >
      {(analysis, deleteAnalysis) => (
        <Screen
          title={t('needs.title')}
          headerActions={
            <IconButton
              icon="trash-outline"
              label={t('needs.delete')}
              onPress={() => deleteAnalysis({ title: t('needs.deleteTitle') })}
            />
          }
          footer={
            <Button
              icon="document-text-outline"
              label={t('needs.shareReport')}
              onPress={() =>
                navigation.navigate('ClientReport', {
                  clientId: analysis.clientId,
                })
              }
            />
          }
        >
          <NeedsAnalysisResult analysis={analysis} />
        </Screen>
      )}
    </RecordLoader>
  );
}
