import { joiResolver } from '@hookform/resolvers/joi';
import type { ObjectSchema } from 'joi';
import { useState } from 'react';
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

/** A form of typed text whose submit handler receives the schema's output. */
export function useSchemaForm<Input extends FieldValues, Output>(
  createSchema: () => ObjectSchema<Output>,
  defaultValues: Input,
): SchemaForm<Input, Output> {
  const [schema] = useState(createSchema);
  return useForm<Input, unknown, Output>({
    mode: 'all',
    defaultValues: defaultValues as DefaultValues<Input>,
    // joiResolver's type assumes that a schema's output equals its input.
    resolver: joiResolver(schema) as Resolver<Input, unknown, Output>,
  });
}
