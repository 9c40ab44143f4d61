import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Touchable } from '../../../components/common';
import {
  createStyles,
  getTint,
  radii,
  spacing,
  useTheme,
} from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { OUTCOME_APPEARANCES } from './outcomeAppearance';

const OPTION_LETTERS = 'ABCD';

interface AnswerOptionProps {
  index: number;
  text: string;
  isSelected: boolean;
  /** Set for the correct option and for a wrongly selected one, once the key is shown. */
  outcome?: 'correct' | 'wrong';
  /** Omitted for a read-only option. */
  onPress?: () => void;
}

export function AnswerOption({
  index,
  text,
  isSelected,
  outcome,
  onPress,
}: AnswerOptionProps): ReactElement {
  const { t } = useTranslation('learn');
  const styles = useStyles();
  const { colors } = useTheme();
  const appearance = outcome && OUTCOME_APPEARANCES[outcome];
  // A selection is blue, so that it cannot be mistaken for the green of a correct answer.
  const accent = appearance?.accent ?? (isSelected ? 'blue' : undefined);
  const color = accent && colors.accents[accent];
  const style = [
    styles.option,
    color !== undefined && {
      borderColor: color,
      backgroundColor: getTint(color),
    },
  ];
  const note =
    outcome && t(isSelected ? 'question.yourAnswer' : 'question.correctAnswer');
  const content = (
    <>
      <View
        style={[
          styles.letter,
          color !== undefined && { backgroundColor: color },
        ]}
      >
        {appearance ? (
          <Icon name={appearance.icon} size={18} color={colors.background} />
        ) : (
          <AppText
            variant="smallStrong"
            color={color ? colors.background : colors.textOnTint}
            maxFontSizeMultiplier={1.3}
          >
            {OPTION_LETTERS.charAt(index)}
          </AppText>
        )}
      </View>
      <View style={styles.texts}>
        <AppText weight={color ? 500 : 400}>{text}</AppText>
        {note !== undefined && (
          <AppText variant="label" color={color}>
            {note}
          </AppText>
        )}
      </View>
    </>
  );

  return onPress ? (
    <Touchable
      role="radio"
      label={text}
      aria-checked={isSelected}
      onPress={onPress}
      style={style}
    >
      {content}
    </Touchable>
  ) : (
    <View
      accessible
      role="group"
      aria-label={joinDetails([text, note])}
      style={style}
    >
      {content}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 54,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1.5,
    borderColor: colors.cardBorder,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  letter: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.mutedFill,
  },
  texts: { flex: 1 },
}));
