import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '../../../components/common';
import { createStyles, radii, spacing } from '../../../theme';
import { normalizeDigits } from '../../../utils/text';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  label: string;
  code: string;
  onChangeCode: (code: string) => void;
  hasError: boolean;
}

/** One transparent input over six boxes, so that autofill and paste deliver the whole code. */
export function CodeInput({
  label,
  code,
  onChangeCode,
  hasError,
}: CodeInputProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <View style={styles.boxes} aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === code.length && styles.activeBox,
              hasError && styles.invalidBox,
            ]}
          >
            <AppText variant="heading" maxFontSizeMultiplier={1.4}>
              {code[index]}
            </AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        value={code}
        onChangeText={text =>
          onChangeCode(
            normalizeDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH),
          )
        }
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        // `caretHidden` would disable Android's paste menu.
        selectionColor="transparent"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  boxes: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  box: {
    flex: 1,
    maxWidth: 48,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  activeBox: { borderWidth: 2, borderColor: colors.primary },
  invalidBox: { borderColor: colors.danger },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
}));
