import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon, Notice } from '../../../components/common';
import { ValueRow } from '../../../components/records';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { spacing, useTheme } from '../../../theme';
import { useCalculatorForm } from '../hooks/useCalculatorForm';
import { useTextFormatter } from '../hooks/useTextFormatter';
import type { CalculatorResult, ChartModel } from '../model/result';
import { ResultChart } from './ResultChart';
import { ResultTable } from './ResultTable';

const BREAKDOWN_DELAY_MS = 150;

const ChartCard = memo(function ChartCardView({
  chart,
}: {
  chart: ChartModel;
}): ReactElement {
  return (
    <Card>
      <ResultChart chart={chart} />
    </Card>
  );
});

/** The parts of a result that take longest to draw: line charts, details, next steps and tables. */
const Breakdown = memo(function BreakdownView({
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
      {charts.map(
        (chart, index) =>
          chart.kind === 'line' && <ChartCard key={index} chart={chart} />,
      )}
      {details.length > 0 && (
        <Card title={t('titles.details')}>
          {details.map(({ label, value }, index) => (
            <ValueRow
              key={index}
              label={formatText(label)}
              value={formatText(value)}
            />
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

/** Warnings and charts follow every keystroke and slider step. The breakdown follows when the input pauses. */
export function ResultDetails(): ReactElement | null {
  const formatText = useTextFormatter();
  const result = useCalculatorForm().calculation?.result;
  const debouncedResult = useDebouncedValue(result, BREAKDOWN_DELAY_MS);
  if (!result) {
    return null;
  }
  return (
    <>
      {result.warnings?.map((warning, index) => (
        <Notice key={index} tone="warning" message={formatText(warning)} />
      ))}
      {result.charts.map(
        (chart, index) =>
          chart.kind !== 'line' && <ChartCard key={index} chart={chart} />,
      )}
      {debouncedResult && <Breakdown result={debouncedResult} />}
    </>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.sm },
  stepText: { flex: 1 },
});
