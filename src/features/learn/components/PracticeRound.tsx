import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, type ScrollView } from 'react-native';
import type { Exam } from '../../../api/endpoints/questions';
import {
  Button,
  Notice,
  ProgressBar,
  Screen,
} from '../../../components/common';
import { createId } from '../../../database/records';
import {
  getOutcome,
  scoreAttempt,
  UNANSWERED,
  type AttemptQuestion,
  type ScoredAttempt,
} from '../attempts';
import { useSaveAttempt } from '../hooks/useAttempts';
import { QuestionHeading } from './QuestionHeading';
import { QuestionView } from './QuestionView';

interface PracticeRoundProps {
  exam: Exam;
  title: string;
  questions: AttemptQuestion[];
  onFinish: (attemptId: string) => void;
}

/** Saves the attempt after every answer, so that leaving at any point loses nothing. */
export function PracticeRound({
  exam,
  title,
  questions,
  onFinish,
}: PracticeRoundProps): ReactElement | null {
  const { t } = useTranslation('learn');
  const scrollRef = useRef<ScrollView>(null);
  const saveAttempt = useSaveAttempt();
  const [start] = useState(() => ({
    id: createId(),
    startedAt: new Date().toISOString(),
  }));
  const [attempt, setAttempt] = useState<ScoredAttempt | null>(null);
  const [index, setIndex] = useState(0);
  const answers = attempt?.answers ?? [];
  const question = questions[index];
  const answer = answers[index] ?? UNANSWERED;
  const isAnswered = answer !== UNANSWERED;

  // With large text the explanation appears below the visible area.
  useEffect(() => {
    if (isAnswered) {
      scrollRef.current?.scrollToEnd();
    }
  }, [isAnswered]);

  if (!question) {
    return null;
  }
  const isCorrect = answer === question.answer;
  const isLast = index === questions.length - 1;

  const handleAnswer = (newAnswer: number): void => {
    const newAttempt = scoreAttempt({
      ...start,
      exam,
      mode: 'practice',
      questions: questions.slice(0, index + 1),
      answers: [...answers, newAnswer],
      finishedAt: new Date().toISOString(),
    });
    setAttempt(newAttempt);
    saveAttempt.mutate(newAttempt);
    AccessibilityInfo.announceForAccessibility(
      `${t(`verdicts.${getOutcome(question, newAnswer)}`)}. ${question.explanation}`,
    );
  };

  function showNextQuestion(): void {
    setIndex(index + 1);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  // Saving again retries an earlier failure before the result screen needs the attempt.
  function finishRound(): void {
    if (attempt) {
      saveAttempt.mutate(attempt, { onSuccess: () => onFinish(attempt.id) });
    }
  }

  return (
    <Screen
      title={title}
      scrollRef={scrollRef}
      footer={
        <>
          {isAnswered && (
            <Notice
              tone={isCorrect ? 'success' : 'error'}
              message={t(isCorrect ? 'practice.correct' : 'practice.wrong')}
            />
          )}
          <Button
            label={t(isLast ? 'practice.finish' : 'practice.next')}
            isDisabled={!isAnswered}
            onPress={isLast ? finishRound : showNextQuestion}
          />
        </>
      }
    >
      <ProgressBar
        fraction={answers.length / questions.length}
        label={t('question.progress')}
      />
      <QuestionHeading index={index} total={questions.length} />
      <QuestionView
        question={question}
        answer={answer}
        onAnswer={isAnswered ? undefined : handleAnswer}
      />
    </Screen>
  );
}
