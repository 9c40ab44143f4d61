import { yupResolver } from '@hookform/resolvers/yup';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { ObjectSchema } from 'yup';

/** A number is held as the typed text until the schema parses it. */
export type FormInput<Output> = {
  [Key in keyof Output]: Output[Key] extends number ? string : Output[Key];
};

export type SchemaForm<Output extends FieldValues> = UseFormReturn<
  FormInput<Output>,
  unknown,
  Output
>;

/** A form that validates each field once it was left, and submits the schema's output. */
export function useSchemaForm<Output extends FieldValues>(
  schema: ObjectSchema<Output>,
  defaultValues: NoInfer<FormInput<Output>>,
): SchemaForm<Output> {
  return useForm<FormInput<Output>, unknown, Output>({
    // Yup's types describe only a schema's output, although its transforms accept text.
    resolver: yupResolver(schema) as unknown as Resolver<
      FormInput<Output>,
      unknown,
      Output
    >,
    defaultValues: defaultValues as DefaultValues<FormInput<Output>>,
    mode: 'onTouched',
  });
}
