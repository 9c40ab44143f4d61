import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, spacing, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Field, InputBox, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldProps {
  valueText: string | null;
  placeholder: string;
  icon: IconName;
  onPress: () => void;
  /** Shows a clear button while there is a value. */
  onClear?: () => void;
}

/** Looks like an input and opens a picker. */
export function SelectField({
  valueText,
  placeholder,
  icon,
  onPress,
  onClear,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const { t } = useTranslation();
  const color = useTheme().colors.textSecondary;
  const { label, error } = fieldProps;
  return (
    <Field {...fieldProps}>
      <InputBox hasError={!!error}>
        <Touchable
          label={`${label}: ${valueText ?? placeholder}`}
          onPress={onPress}
          style={styles.selector}
        >
          <Icon name={icon} size={18} color={color} />
          <AppText
            tone={valueText ? 'text' : 'textSecondary'}
            style={styles.value}
          >
            {valueText ?? placeholder}
          </AppText>
        </Touchable>
        {!!valueText && onClear && (
          <IconButton
            icon="close-circle"
            label={t('actions.clearField', { label })}
            color={color}
            onPress={onClear}
          />
        )}
      </InputBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  selector: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingRight: spacing.xs,
  },
  value: { flex: 1 },
});
