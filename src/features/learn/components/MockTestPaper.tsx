import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import {
  Button,
  Chip,
  IconButton,
  ProgressBar,
  Screen,
} from '../../../components/common';
import { spacing, useTheme } from '../../../theme';
import { toggleItem } from '../../../utils/toggleItem';
import { countUnanswered, UNANSWERED } from '../attempts';
import { useUpdateMockSession } from '../hooks/useMockSession';
import {
  answerCurrentQuestion,
  getRemainingMs,
  type MockSession,
} from '../mockSession';
import { CountdownClock } from './CountdownClock';
import { LeaveTestGuard } from './LeaveTestGuard';
import { QuestionHeading } from './QuestionHeading';
import { QuestionPalette } from './QuestionPalette';
import { QuestionView } from './QuestionView';
import { SubmitTestDialog } from './SubmitTestDialog';

export function MockTestPaper({
  session,
}: {
  session: MockSession;
}): ReactElement {
  const { t } = useTranslation('learn');
  const { colors } = useTheme();
  const scrollRef = useRef<ScrollView>(null);
  const updateSession = useUpdateMockSession();
  const [overlay, setOverlay] = useState<'palette' | 'submit' | null>(null);
  const { questions, answers, markedIndexes, currentIndex } = session;
  const question = questions[currentIndex];
  const answer = answers[currentIndex] ?? UNANSWERED;
  const isMarked = markedIndexes.includes(currentIndex);
  const isLast = currentIndex === questions.length - 1;

  function showQuestion(index: number): void {
    setOverlay(null);
    updateSession(current => ({ ...current, currentIndex: index }));
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  function setAnswer(newAnswer: number): void {
    updateSession(current => answerCurrentQuestion(current, newAnswer));
  }

  function toggleMark(): void {
    updateSession(current => ({
      ...current,
      markedIndexes: toggleItem(current.markedIndexes, current.currentIndex),
    }));
  }

  return (
    <Screen
      title={t('modes.mock')}
      kind="modal"
      headerActions={<CountdownClock remainingMs={getRemainingMs(session)} />}
      scrollRef={scrollRef}
      footer={
        <View style={styles.footer}>
          <IconButton
            icon="chevron-back"
            label={t('mock.previous')}
            isDisabled={currentIndex === 0}
            onPress={() => showQuestion(currentIndex - 1)}
          />
          <IconButton
            icon="apps-outline"
            label={t('palette.title')}
            onPress={() => setOverlay('palette')}
          />
          <Button
            label={t(isLast ? 'mock.submit' : 'mock.next')}
            onPress={() =>
              isLast ? setOverlay('submit') : showQuestion(currentIndex + 1)
            }
            style={styles.nextButton}
          />
        </View>
      }
    >
      <View style={styles.status}>
        <ProgressBar
          fraction={1 - countUnanswered(answers) / answers.length}
          label={t('question.progress')}
          color={colors.accents.blue}
        />
        <QuestionHeading index={currentIndex} total={questions.length}>
          <Chip
            variant="choice"
            role="checkbox"
            icon="flag-outline"
            label={t('mock.mark')}
            isSelected={isMarked}
            onPress={toggleMark}
          />
        </QuestionHeading>
      </View>
      {question && (
        <QuestionView
          question={question}
          answer={answer}
          onAnswer={setAnswer}
        />
      )}
      {answer !== UNANSWERED && (
        <Button
          variant="text"
          size="small"
          label={t('mock.clearAnswer')}
          onPress={() => setAnswer(UNANSWERED)}
          style={styles.clearButton}
        />
      )}
      {overlay === 'palette' && (
        <QuestionPalette
          session={session}
          onSelect={showQuestion}
          onSubmit={() => setOverlay('submit')}
          onClose={() => setOverlay(null)}
        />
      )}
      {overlay === 'submit' && (
        <SubmitTestDialog session={session} onClose={() => setOverlay(null)} />
      )}
      <LeaveTestGuard />
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.sm, marginBottom: -spacing.sm },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  nextButton: { flex: 1 },
  clearButton: { alignSelf: 'flex-start', marginTop: -spacing.md },
});
