import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import {
  useController,
  useForm,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { TextField, type TextFieldProps } from './TextField';

interface ZodForm<Input extends FieldValues, Output> extends UseFormReturn<Input, unknown, Output> {
  /** Makes the handler for the button and the Enter key. It does nothing while the last try is under way. */
  submitTo: (mutation: { mutate: (values: Output) => unknown; isPending?: boolean }) => () => void;
}

/** A form checked by the same schema as the server uses. Errors show on submit, and clear as they are mended. */
export function useZodForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
): ZodForm<Input, Output> {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  return {
    ...form,
    submitTo:
      ({ mutate, isPending }) =>
      () => {
        if (!isPending) void form.handleSubmit((values) => mutate(values))();
      },
  };
}

interface Props<Input extends FieldValues, Output> extends Omit<TextFieldProps, 'value' | 'error' | 'ref'> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
  /** What to say when the schema refuses the value. `setError(name, { type: 'server', message })` overrides it. */
  invalid: string;
}

export function FormField<Input extends FieldValues, Output>({
  control,
  name,
  invalid,
  ...props
}: Props<Input, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { error } = fieldState;
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={error && (error.type === 'server' ? error.message : invalid)}
    />
  );
}
