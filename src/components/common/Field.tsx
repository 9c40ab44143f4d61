import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { AppText } from './AppText';

export interface FieldProps {
  label: string;
  isOptional?: boolean;
  error?: string;
  /** Shown under the control while there is no error. */
  hint?: string;
  /** Shown opposite the label, such as a character count. */
  counter?: string;
}

/** A control with its label above and its error or hint below. */
export function Field({
  label,
  isOptional,
  error,
  hint,
  counter,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="smallStrong" style={styles.label}>
          {isOptional ? t('optional', { label }) : label}
        </AppText>
        {!!counter && (
          <AppText variant="caption" tone="textSecondary">
            {counter}
          </AppText>
        )}
      </View>
      {children}
      {error ? (
        <AppText variant="caption" tone="danger" role="alert">
          {error}
        </AppText>
      ) : (
        !!hint && (
          <AppText variant="caption" tone="textSecondary">
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}

interface InputBoxProps extends PropsWithChildren {
  isFocused?: boolean;
  hasError?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The outline shared by text inputs and selectors. */
export function InputBox({
  isFocused,
  hasError,
  style,
  children,
}: InputBoxProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focusedBox,
        hasError && styles.invalidBox,
        style,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  label: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.sm,
    backgroundColor: colors.card,
  },
  focusedBox: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  invalidBox: {
    borderColor: colors.danger,
    boxShadow: `0 0 0 1px ${colors.danger}`,
  },
}));
