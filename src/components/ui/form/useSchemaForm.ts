import { valibotResolver } from '@hookform/resolvers/valibot';
import {
  useForm,
  type FieldValues,
  type Resolver,
  type UseFormProps,
  type UseFormReturn,
} from 'react-hook-form';
import type { GenericSchema } from 'valibot';

export type SchemaForm<Text extends FieldValues, Value> = {
  methods: UseFormReturn<Text, unknown, Value>;
  schema: GenericSchema<Text, Value>;
};

/** A form whose typed text a schema checks and turns into a value. */
export function useSchemaForm<Text extends FieldValues, Value>(
  schema: GenericSchema<Text, Value>,
  options: Pick<UseFormProps<Text>, 'defaultValues' | 'values' | 'mode'>,
): SchemaForm<Text, Value> {
  const resolver = valibotResolver(schema) as Resolver<Text, unknown, Value>;
  return { methods: useForm({ ...options, resolver }), schema };
}
