import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  HeroCard,
  ListRow,
  RowGroup,
  Screen,
  Section,
} from '../../../components/common';
import type { Exam } from '../../../api/endpoints/questions';
import type { ScreenProps } from '../../../navigation/types';
import { useTheme } from '../../../theme';
import { HistoryButton } from '../components/HistoryButton';
import { MockSummaryTiles } from '../components/MockSummaryTiles';
import { RecentResults } from '../components/RecentResults';
import { ResumeTestCard } from '../components/ResumeTestCard';
import { EXAM_DEFINITIONS, EXAMS } from '../exams';
import { useAttempts } from '../hooks/useAttempts';
import { useHasMockSession } from '../hooks/useMockSession';
import { summarizeMockTests } from '../progress';

export default function LearnScreen({
  navigation,
}: ScreenProps<'Learn'>): ReactElement {
  const { t } = useTranslation('learn');
  const { hero } = useTheme().colors;
  const hasSession = useHasMockSession();
  const attempts = useAttempts().data ?? [];
  const summary = summarizeMockTests(attempts);

  function renderExam(exam: Exam): ReactElement {
    const examSummary = summarizeMockTests(
      attempts.filter(attempt => attempt.exam === exam),
    );
    const bestScore = examSummary
      ? t('bestScore', { percent: examSummary.bestPercent })
      : undefined;
    return (
      <ListRow
        key={exam}
        icon={EXAM_DEFINITIONS[exam].icon}
        accent={EXAM_DEFINITIONS[exam].accent}
        title={t(`exams.${exam}.title`)}
        subtitle={t(`exams.${exam}.subtitle`)}
        childrenLabel={bestScore}
        onPress={() => navigation.navigate('Exam', { exam })}
      >
        {bestScore !== undefined && (
          <AppText variant="label" tone="primary">
            {bestScore}
          </AppText>
        )}
      </ListRow>
    );
  }

  return (
    <Screen title={t('title')} headerActions={<HistoryButton />}>
      {hasSession && <ResumeTestCard />}
      {!hasSession && !summary && (
        <HeroCard>
          <AppText variant="title" color={hero.text} role="heading">
            {t('intro.title')}
          </AppText>
          <AppText variant="small" color={hero.caption}>
            {t('intro.message')}
          </AppText>
        </HeroCard>
      )}
      {summary && <MockSummaryTiles summary={summary} />}
      <Section title={t('chooseExam')}>
        <RowGroup>{EXAMS.map(renderExam)}</RowGroup>
      </Section>
      <RecentResults attempts={attempts} />
      <AppText variant="caption" tone="textSecondary" align="center">
        {t('disclaimer')}
      </AppText>
    </Screen>
  );
}
