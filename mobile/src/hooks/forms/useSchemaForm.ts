import { joiResolver } from '@hookform/resolvers/joi';
import type { ObjectSchema } from 'joi';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';

export type SchemaForm<Input extends FieldValues, Output> = UseFormReturn<
  Input,
  unknown,
  Output
>;

/** A form of typed text whose submit handler receives the output of `schema`. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: ObjectSchema<Output>,
  defaultValues: Input,
): SchemaForm<Input, Output> {
  return useForm<Input, unknown, Output>({
    mode: 'all',
    defaultValues: defaultValues as DefaultValues<Input>,
    // joiResolver's type assumes that a schema's output equals its input.
    resolver: joiResolver(schema) as Resolver<Input, unknown, Output>,
  });
}
