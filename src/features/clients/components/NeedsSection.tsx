import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/common';
import { RecordSection } from '../../../components/records';
import type { NeedsAnalysis } from '../../../database/records';
import { useLanguage } from '../../../hooks/useLanguage';
import { sortNewestFirst } from '../../../utils/collections';
import { summarizeCover } from '../../../utils/cover';
import { formatDate } from '../../../utils/dates';
import { formatRupeesInWords } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';

export function NeedsSection({
  clientId,
  analyses,
}: {
  clientId: string;
  analyses: readonly NeedsAnalysis[];
}): ReactElement {
  const { t } = useTranslation('clients');
  const language = useLanguage();
  const navigation = useNavigation();
  return (
    <RecordSection
      title={t('needs.title')}
      emptyHint={t('needs.emptyHint')}
      addAction={{
        label: t('needs.start'),
        onPress: () => navigation.navigate('NeedsAnalysisForm', { clientId }),
      }}
    >
      {sortNewestFirst(analyses).map(analysis => (
        <ListRow
          key={analysis.id}
          icon="shield-half"
          accent={analysis.gap > 0 ? 'amber' : 'emerald'}
          title={
            analysis.gap > 0
              ? t('needs.gapAmount', {
                  amount: formatRupeesInWords(analysis.gap, language),
                })
              : t('needs.noGap')
          }
          subtitle={joinDetails([
            formatDate(analysis.createdAt, language),
            `${summarizeCover(analysis).protectedPercent}% ${t('needs.protected')}`,
          ])}
          onPress={() =>
            navigation.navigate('NeedsAnalysis', { analysisId: analysis.id })
          }
        />
      ))}
    </RecordSection>
  );
}
