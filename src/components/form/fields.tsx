import {
  useContext,
  useImperativeHandle,
  useRef,
  type ReactElement,
} from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { View } from 'react-native';
import { useLanguage } from '../../hooks/useLanguage';
import {
  formatAmountInWords,
  formatNumber,
  parseAmount,
} from '../../utils/money';
import {
  AppText,
  ChoiceChips,
  DateField,
  Field,
  TextField,
  type DateFieldProps,
  type FieldProps,
  type Option,
  type TextFieldProps,
} from '../common';
import { ScrollToFieldContext } from './fieldScrolling';

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

type UnboundTextFieldProps = Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'error'
>;

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: Binding<Values, Output> & UnboundTextFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={String(field.value ?? '')}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}

/** Holds the typed text, regroups it on blur, and shows the amount in words. Validate with `createAmountRule`. */
export function FormAmountField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  ...fieldProps
}: Binding<Values, Output> & UnboundTextFieldProps): ReactElement {
  const language = useLanguage();
  const { field, fieldState } = useController({ control, name });
  const text = String(field.value ?? '');
  const amount = parseAmount(text);
  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      inputMode="decimal"
      weight={600}
      leading={
        <AppText variant="subtitle" tone="textSecondary">
          ₹
        </AppText>
      }
      value={text}
      onChangeText={field.onChange}
      onBlur={() => {
        if (amount !== null) {
          field.onChange(formatNumber(amount, 2));
        }
        field.onBlur();
      }}
      hint={
        amount !== null && amount >= 1000
          ? formatAmountInWords(amount, language)
          : hint
      }
      error={fieldState.error?.message}
    />
  );
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: Binding<Values, Output> &
  Omit<DateFieldProps, 'value' | 'onChange' | 'error'>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const scrollToField = useContext(ScrollToFieldContext);
  const viewRef = useRef<View>(null);
  // The form calls `focus` on its first invalid field.
  useImperativeHandle(field.ref, () => ({
    focus: () => scrollToField?.(viewRef.current),
  }));
  return (
    <View ref={viewRef} collapsable={false}>
      <DateField
        {...fieldProps}
        value={field.value ?? null}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
    </View>
  );
}

export function FormChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...fieldProps
}: Binding<Values, Output> &
  Omit<FieldProps, 'error'> & {
    options: readonly Option<unknown>[];
  }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <ChoiceChips<unknown>
        label={fieldProps.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
