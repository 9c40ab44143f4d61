import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import {
  getFontStyle,
  MIN_TOUCH_SIZE,
  spacing,
  useTheme,
  type FontWeight,
} from '../../theme';
import { InputBox } from './Field';

export interface TextBoxProps extends Omit<
  TextInputProps,
  'style' | 'maxLength' | 'onBlur'
> {
  /** What a screen reader announces. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  weight?: FontWeight;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

const FONT_SIZE = 15;

/** An outlined text input without a visible label. Forms use `TextField`. */
export function TextBox({
  label,
  hasError,
  leading,
  trailing,
  weight = 400,
  style,
  textAlign,
  onFocus,
  onBlur,
  ...inputProps
}: TextBoxProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily } = getFontStyle(
    inputProps.value || (inputProps.placeholder ?? ''),
    FONT_SIZE,
    weight,
  );
  return (
    <InputBox isFocused={isFocused} hasError={hasError} style={style}>
      {leading}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          !trailing && styles.lastInput,
          { fontFamily, textAlign, color: colors.text },
        ]}
      />
      {trailing}
    </InputBox>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    // The touch area covers the box's border.
    marginVertical: -1,
    padding: 0,
    fontSize: FONT_SIZE,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  lastInput: { paddingRight: spacing.md },
  multiline: {
    minHeight: 96,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
});
