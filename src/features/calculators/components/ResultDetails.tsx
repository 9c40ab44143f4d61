import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon } from '../../../components/common';
import { spacing, useTheme } from '../../../theme';
import { useTextFormatter } from '../hooks/useTextFormatter';
import type { CalculatorResult } from '../model/result';
import { ResultChart } from './ResultChart';
import { ResultTable } from './ResultTable';

/** Everything of a result that follows the inputs: charts, details, next steps and tables. */
export const ResultDetails = memo(function ResultDetailsView({
  result,
}: {
  result: CalculatorResult;
}): ReactElement {
  const { t } = useTranslation('calculators');
  const { colors } = useTheme();
  const formatText = useTextFormatter();
  const { charts, details = [], nextSteps = [], tables = [] } = result;
  return (
    <>
      {charts.map((chart, index) => (
        <Card key={index}>
          <ResultChart chart={chart} />
        </Card>
      ))}
      {details.length > 0 && (
        <Card title={t('titles.details')}>
          {details.map(({ label, value }, index) => (
            <View key={index} style={styles.detail}>
              <AppText
                variant="small"
                tone="textSecondary"
                style={styles.detailText}
              >
                {formatText(label)}
              </AppText>
              <AppText variant="smallStrong" style={styles.detailText}>
                {formatText(value)}
              </AppText>
            </View>
          ))}
        </Card>
      )}
      {nextSteps.length > 0 && (
        <Card title={t('titles.nextSteps')}>
          {nextSteps.map((step, index) => (
            <View key={index} style={styles.step}>
              <Icon
                name="arrow-forward-circle"
                size={20}
                color={colors.primary}
              />
              <AppText style={styles.stepText}>{formatText(step)}</AppText>
            </View>
          ))}
        </Card>
      )}
      {tables.map((table, index) => (
        <ResultTable key={index} table={table} />
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  detail: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  detailText: { maxWidth: '100%' },
  step: { flexDirection: 'row', gap: spacing.sm },
  stepText: { flex: 1 },
});
