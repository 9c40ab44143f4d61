import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  ChoiceChips,
  EmptyState,
  Field,
  ListSkeleton,
  Notice,
  QueryState,
  Screen,
  SkeletonBlock,
  SkeletonGroup,
} from '../../../components/common';
import { useLanguage } from '../../../hooks/useLanguage';
import { useRefresh } from '../../../hooks/useRefresh';
import { LANGUAGE_NAMES } from '../../../i18n/languages';
import type { ScreenProps } from '../../../navigation/types';
import { radii } from '../../../theme';
import { HistoryButton } from '../components/HistoryButton';
import { PracticeSections } from '../components/PracticeSections';
import { RecentResults } from '../components/RecentResults';
import { ResumeTestCard } from '../components/ResumeTestCard';
import { StartTestCard } from '../components/StartTestCard';
import {
  useExamProgress,
  useQuestionLanguage,
  type ExamProgress,
} from '../hooks/useExamProgress';
import { useHasMockSession } from '../hooks/useMockSession';
import type { Syllabus } from '../syllabus';

const HERO_HEIGHT = 220;

function LanguageChoice({ syllabus }: { syllabus: Syllabus }): ReactElement {
  const { t } = useTranslation('learn');
  const [, setQuestionLanguage] = useQuestionLanguage();
  return (
    <Field label={t('questionLanguage')}>
      <ChoiceChips
        label={t('questionLanguage')}
        options={syllabus.availableLanguages.map(language => ({
          value: language,
          label: LANGUAGE_NAMES[language],
        }))}
        value={syllabus.language}
        onChange={setQuestionLanguage}
      />
    </Field>
  );
}

export default function ExamScreen({
  route,
}: ScreenProps<'Exam'>): ReactElement {
  const { exam } = route.params;
  const { t } = useTranslation(['learn', 'common']);
  const query = useExamProgress(exam);
  const appLanguage = useLanguage();
  const refresh = useRefresh(query.refetch);
  const hasSession = useHasMockSession();

  function renderProgress(progress: ExamProgress): ReactElement {
    if (progress.syllabus.questions.length === 0) {
      return (
        <EmptyState
          icon="document-text-outline"
          title={t('noQuestions.title')}
          message={t('noQuestions.message')}
          action={{
            label: t('common:actions.retry'),
            onPress: refresh.onRefresh,
          }}
        />
      );
    }
    const hasTranslations = progress.syllabus.availableLanguages.length > 1;
    const formatNote = t(`exams.${exam}.format`);
    return (
      <>
        {hasSession ? (
          <ResumeTestCard />
        ) : (
          <StartTestCard exam={exam} syllabus={progress.syllabus} />
        )}
        <Notice
          message={
            hasTranslations || appLanguage === 'en'
              ? formatNote
              : `${formatNote} ${t('englishOnly')}`
          }
        />
        {hasTranslations && <LanguageChoice syllabus={progress.syllabus} />}
        <PracticeSections exam={exam} progress={progress} />
        <RecentResults attempts={progress.attempts} exam={exam} />
        <AppText variant="caption" tone="textSecondary" align="center">
          {t('availableOffline')}
        </AppText>
      </>
    );
  }

  return (
    <Screen
      title={t(`exams.${exam}.title`)}
      headerActions={<HistoryButton exam={exam} />}
      refresh={refresh}
    >
      <QueryState
        query={query}
        skeleton={
          <>
            <SkeletonGroup>
              <SkeletonBlock height={HERO_HEIGHT} borderRadius={radii.xl} />
            </SkeletonGroup>
            <ListSkeleton />
          </>
        }
      >
        {renderProgress}
      </QueryState>
    </Screen>
  );
}
