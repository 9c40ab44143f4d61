import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FilterChips, Screen, Tag } from '../../../components/common';
import type { ScreenProps } from '../../../navigation/types';
import { createStyles, SCREEN_GUTTER, spacing } from '../../../theme';
import {
  countOutcomes,
  listAnsweredQuestions,
  type Outcome,
  type ScoredAttempt,
} from '../attempts';
import { AttemptLoader } from '../components/AttemptLoader';
import { OUTCOME_APPEARANCES } from '../components/outcomeAppearance';
import { QuestionHeading } from '../components/QuestionHeading';
import { QuestionView } from '../components/QuestionView';

const FILTER_OUTCOMES = ['wrong', 'skipped', 'correct'] as const;

export default function AttemptReviewScreen({
  route,
}: ScreenProps<'AttemptReview'>): ReactElement {
  const { t } = useTranslation(['learn', 'common']);
  const styles = useStyles();
  const [filter, setFilter] = useState<Outcome | 'all'>('all');

  function renderAttempt(attempt: ScoredAttempt): ReactElement {
    const outcomeCounts = countOutcomes(attempt);
    return (
      <Screen title={t('review.title')} isScrollable={false}>
        <View style={styles.filters}>
          <FilterChips<Outcome | 'all'>
            label={t('review.filter')}
            options={[
              { value: 'all', label: t('common:all') },
              ...FILTER_OUTCOMES.filter(
                outcome => outcomeCounts[outcome] > 0,
              ).map(outcome => ({
                value: outcome,
                label: `${t(`outcomes.${outcome}`)} ${outcomeCounts[outcome]}`,
              })),
            ]}
            value={filter}
            onChange={setFilter}
          />
        </View>
        <FlashList
          // A new list per filter starts at its top.
          key={filter}
          data={listAnsweredQuestions(attempt).filter(
            ({ outcome }) => filter === 'all' || outcome === filter,
          )}
          keyExtractor={({ index }) => String(index)}
          renderItem={({ item: { question, index, answer, outcome } }) => (
            <View style={styles.item}>
              <QuestionHeading
                index={index}
                total={attempt.total}
                chapter={question.chapter}
              >
                <Tag
                  label={t(`verdicts.${outcome}`)}
                  {...OUTCOME_APPEARANCES[outcome]}
                />
              </QuestionHeading>
              <QuestionView question={question} answer={answer} />
            </View>
          )}
        />
      </Screen>
    );
  }

  return (
    <AttemptLoader attemptId={route.params.attemptId} title={t('review.title')}>
      {renderAttempt}
    </AttemptLoader>
  );
}

const useStyles = createStyles(colors => ({
  filters: {
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.cardBorder,
  },
  item: {
    gap: spacing.md,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: 20,
    borderBottomWidth: 1,
    borderBottomColor: colors.cardBorder,
  },
}));
