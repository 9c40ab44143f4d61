import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Exam } from '../../../api/endpoints/questions';
import {
  AppText,
  IconBadge,
  ListRow,
  ProgressBar,
  RowGroup,
  Section,
} from '../../../components/common';
import { createStyles, radii, spacing } from '../../../theme';
import type { ExamProgress } from '../hooks/useExamProgress';
import { filterByOutcome } from '../progress';
import { QUICK_QUESTION_COUNT, type PracticeScope } from '../questionSelection';
import type { Chapter } from '../syllabus';

const BADGE_SIZE = 38;

interface PracticeSectionsProps {
  exam: Exam;
  progress: ExamProgress;
}

export function PracticeSections({
  exam,
  progress: { syllabus, outcomes },
}: PracticeSectionsProps): ReactElement {
  const { t } = useTranslation('learn');
  const styles = useStyles();
  const navigation = useNavigation();
  const mistakeCount = filterByOutcome(
    syllabus.questions,
    outcomes,
    'wrong',
  ).length;
  const startPractice = (scope: PracticeScope): void =>
    navigation.navigate('Practice', { exam, scope });

  function renderChapter(
    { id, title, questions }: Chapter,
    index: number,
  ): ReactElement {
    const total = questions.length;
    const score = filterByOutcome(questions, outcomes, 'correct').length;
    const isStarted = questions.some(question => outcomes.has(question.id));
    return (
      <ListRow
        key={id}
        title={title}
        subtitle={
          isStarted
            ? t('correctOfTotal', { score, total })
            : t('questionCount', { count: total })
        }
        leading={
          score === total ? (
            <IconBadge icon="checkmark" size={BADGE_SIZE} />
          ) : (
            <View style={styles.number}>
              <AppText
                variant="bodyStrong"
                tone="textOnTint"
                maxFontSizeMultiplier={1.3}
              >
                {String(index + 1)}
              </AppText>
            </View>
          )
        }
        onPress={() => startPractice({ kind: 'chapter', chapterId: id })}
      >
        {isStarted && (
          <View style={styles.progress}>
            <ProgressBar fraction={score / total} label={title} />
          </View>
        )}
      </ListRow>
    );
  }

  return (
    <>
      <Section title={t('modes.practice')}>
        <RowGroup>
          <ListRow
            icon="flash-outline"
            accent="violet"
            title={t('practice.quick')}
            subtitle={t('practice.quickHint', {
              total: Math.min(QUICK_QUESTION_COUNT, syllabus.questions.length),
            })}
            onPress={() => startPractice({ kind: 'quick' })}
          />
          <ListRow
            icon="refresh-outline"
            accent="orange"
            title={t('practice.mistakes')}
            subtitle={
              mistakeCount > 0
                ? t('practice.mistakeCount', { count: mistakeCount })
                : t('practice.mistakesHint')
            }
            onPress={() => startPractice({ kind: 'mistakes' })}
          />
        </RowGroup>
      </Section>
      <Section title={t('chapters')}>
        <RowGroup>{syllabus.chapters.map(renderChapter)}</RowGroup>
      </Section>
    </>
  );
}

const useStyles = createStyles(colors => ({
  number: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.mutedFill,
  },
  progress: { paddingTop: spacing.xs },
}));
