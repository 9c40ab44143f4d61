import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon } from '../../../components/common';
import { createStyles, radii, spacing, useTheme } from '../../../theme';
import type { AttemptQuestion } from '../attempts';
import { AnswerOption } from './AnswerOption';

interface QuestionViewProps {
  question: AttemptQuestion;
  answer: number;
  /** Omit it to show the key and the explanation in place of the choice. */
  onAnswer?: (answer: number) => void;
}

export function QuestionView({
  question,
  answer,
  onAnswer,
}: QuestionViewProps): ReactElement {
  const { t } = useTranslation('learn');
  const styles = useStyles();
  const { colors } = useTheme();

  function getOptionOutcome(index: number): 'correct' | 'wrong' | undefined {
    if (index === question.answer) {
      return 'correct';
    }
    return index === answer ? 'wrong' : undefined;
  }

  return (
    <View style={styles.question}>
      <AppText variant="reading" weight={600} testID="question-text">
        {question.text}
      </AppText>
      <View role={onAnswer && 'radiogroup'} style={styles.options}>
        {question.options.map((text, index) => (
          <AnswerOption
            key={index}
            index={index}
            text={text}
            isSelected={index === answer}
            outcome={onAnswer ? undefined : getOptionOutcome(index)}
            onPress={onAnswer && (() => onAnswer(index))}
          />
        ))}
      </View>
      {!onAnswer && (
        <View style={styles.explanation}>
          <View style={styles.explanationTitle}>
            <Icon name="bulb-outline" size={16} color={colors.accents.amber} />
            <AppText variant="smallStrong">{t('question.explanation')}</AppText>
          </View>
          <AppText>{question.explanation}</AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  question: { gap: spacing.lg },
  options: { gap: spacing.sm },
  explanation: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.mutedFill,
  },
  explanationTitle: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
