import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useChartColors } from '../../../components/charts/chartAppearance';
import { AppText, Card, ProgressBar } from '../../../components/common';
import { spacing, useTheme } from '../../../theme';
import {
  getScorePercent,
  listChapterScores,
  type ChapterScore,
  type ScoredAttempt,
} from '../attempts';
import { EXAM_DEFINITIONS } from '../exams';

const STRONG_PERCENT = 70;

export function ChapterBreakdown({
  attempt,
}: {
  attempt: ScoredAttempt;
}): ReactElement | null {
  const { t } = useTranslation('learn');
  const { accents } = useTheme().colors;
  const { series } = useChartColors();
  const chapterScores = listChapterScores(attempt);

  function getAccent(chapterScore: ChapterScore): 'emerald' | 'amber' | 'red' {
    const percent = getScorePercent(chapterScore);
    if (percent >= STRONG_PERCENT) {
      return 'emerald';
    }
    return percent >= EXAM_DEFINITIONS[attempt.exam].passPercent
      ? 'amber'
      : 'red';
  }

  if (chapterScores.length === 0) {
    return null;
  }
  return (
    <Card
      title={t(chapterScores.length > 1 ? 'result.chapters' : 'result.chapter')}
    >
      {chapterScores.map(chapterScore => {
        const { title, score, total } = chapterScore;
        const accent = getAccent(chapterScore);
        return (
          <View key={title} style={styles.chapter}>
            <View style={styles.labels}>
              <AppText variant="small" style={styles.title}>
                {title}
              </AppText>
              <AppText
                variant="smallStrong"
                color={accents[accent]}
              >{`${score}/${total}`}</AppText>
            </View>
            <ProgressBar
              fraction={score / total}
              label={title}
              color={series[accent]}
            />
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  chapter: { gap: spacing.xs },
  labels: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
