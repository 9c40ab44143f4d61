import type { ReactElement } from 'react';
import { countGraphemes } from '../../utils/text';
import { Field, type FieldProps } from './Field';
import { TextBox, type TextBoxProps } from './TextBox';

export interface TextFieldProps
  extends Omit<TextBoxProps, 'hasError'>, Omit<FieldProps, 'counter'> {
  /** Shows a grapheme counter. Longer text is kept, and the form's rule reports it. */
  maxLength?: number;
}

export function TextField({
  isOptional,
  error,
  hint,
  maxLength,
  ...boxProps
}: TextFieldProps): ReactElement {
  const counter =
    maxLength === undefined
      ? undefined
      : `${countGraphemes(boxProps.value.trim())} / ${maxLength}`;
  return (
    <Field
      label={boxProps.label}
      isOptional={isOptional}
      error={error}
      hint={hint}
      counter={counter}
    >
      <TextBox {...boxProps} hasError={!!error} />
    </Field>
  );
}
