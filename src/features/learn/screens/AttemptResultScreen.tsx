import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, Notice, Screen } from '../../../components/common';
import type { ScreenProps } from '../../../navigation/types';
import { countOutcomes, OUTCOMES, type ScoredAttempt } from '../attempts';
import { AttemptLoader } from '../components/AttemptLoader';
import { ChapterBreakdown } from '../components/ChapterBreakdown';
import { HistoryButton } from '../components/HistoryButton';
import { OUTCOME_APPEARANCES } from '../components/outcomeAppearance';
import { ScoreCard } from '../components/ScoreCard';
import { StatisticTiles } from '../components/StatisticTiles';
import { VisitorNotice } from '../components/VisitorNotice';
import { formatTimeTaken, hasTimedOut } from '../mockSession';

export default function AttemptResultScreen({
  route,
  navigation,
}: ScreenProps<'AttemptResult'>): ReactElement {
  const { attemptId } = route.params;
  const { t } = useTranslation('learn');

  function renderAttempt(attempt: ScoredAttempt): ReactElement {
    const { exam, mode } = attempt;
    const outcomeCounts = countOutcomes(attempt);
    // Practice has no way to skip a question.
    const outcomes = OUTCOMES.filter(
      outcome => mode === 'mock' || outcome !== 'skipped',
    );
    return (
      <Screen
        title={t('result.title')}
        headerActions={<HistoryButton exam={exam} />}
        footer={
          attempt.questions.length > 0 && (
            <ButtonRow>
              {outcomeCounts.wrong > 0 && (
                <Button
                  variant="outline"
                  label={t('practice.mistakes')}
                  onPress={() =>
                    navigation.navigate('Practice', {
                      exam,
                      scope: { kind: 'mistakes' },
                    })
                  }
                />
              )}
              <Button
                label={t('review.title')}
                onPress={() =>
                  navigation.navigate('AttemptReview', { attemptId })
                }
              />
            </ButtonRow>
          )
        }
      >
        {hasTimedOut(attempt) && (
          <Notice tone="warning" message={t('result.timedOut')} />
        )}
        <ScoreCard attempt={attempt} />
        <StatisticTiles
          tiles={[
            ...outcomes.map(outcome => ({
              label: t(`outcomes.${outcome}`),
              value: String(outcomeCounts[outcome]),
              ...OUTCOME_APPEARANCES[outcome],
            })),
            {
              label: t('result.time'),
              value: formatTimeTaken(attempt),
              icon: 'time-outline',
              accent: 'blue',
            },
          ]}
        />
        <ChapterBreakdown attempt={attempt} />
        <VisitorNotice />
      </Screen>
    );
  }

  return (
    <AttemptLoader attemptId={attemptId} title={t('result.title')}>
      {renderAttempt}
    </AttemptLoader>
  );
}
