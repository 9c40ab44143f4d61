import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChartText, RingChart } from '../../../components/charts';
import { AppText, Card } from '../../../components/common';
import { useLanguage } from '../../../hooks/useLanguage';
import { spacing } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { getScorePercent, hasPassed, type ScoredAttempt } from '../attempts';
import { EXAM_DEFINITIONS, getPassMark } from '../exams';

const VERDICT_APPEARANCES = {
  passed: { tone: 'primary', color: 'emerald' },
  failed: { tone: 'danger', color: 'red' },
  practised: { tone: 'text', color: 'emerald' },
} as const;

function getVerdict(attempt: ScoredAttempt): keyof typeof VERDICT_APPEARANCES {
  if (attempt.mode === 'practice') {
    return 'practised';
  }
  return hasPassed(attempt) ? 'passed' : 'failed';
}

export function ScoreCard({
  attempt,
}: {
  attempt: ScoredAttempt;
}): ReactElement {
  const { t } = useTranslation('learn');
  const language = useLanguage();
  const { exam, mode, score, total, finishedAt } = attempt;
  const verdict = getVerdict(attempt);
  const { tone, color } = VERDICT_APPEARANCES[verdict];
  return (
    <Card style={styles.card}>
      <RingChart
        segments={[{ color, value: score }]}
        total={total}
        strokeWidth={10}
        accessibilityLabel={t('correctOfTotal', { score, total })}
      >
        <ChartText
          fontSize={22}
          weight={800}
          isEmphasized
        >{`${score}/${total}`}</ChartText>
        <ChartText>{`${getScorePercent(attempt)}%`}</ChartText>
      </RingChart>
      <View style={styles.texts}>
        <AppText variant="heading" tone={tone} role="heading" align="center">
          {t(`result.${verdict}`)}
        </AppText>
        {mode === 'mock' && (
          <AppText variant="bodyStrong" align="center">
            {t('result.passMarkDetail', {
              passMark: getPassMark(exam, total),
              total,
              percent: EXAM_DEFINITIONS[exam].passPercent,
            })}
          </AppText>
        )}
        <AppText variant="caption" tone="textSecondary" align="center">
          {joinDetails([
            t(`exams.${exam}.title`),
            formatDate(finishedAt, language, 'dateTime'),
          ])}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: spacing.lg },
  texts: { gap: spacing.xxs, maxWidth: '100%' },
});
