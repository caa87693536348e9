import {
  set,
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

type FormSchema<Input, Output> = z.ZodType<Output, z.ZodTypeDef, Input>;

// Metro resolves @hookform/resolvers to CommonJS, which would bundle react-hook-form twice.
function createResolver<Input extends FieldValues, Output>(
  schema: FormSchema<Input, Output>,
): Resolver<Input, unknown, Output> {
  return values => {
    const result = schema.safeParse(values);
    if (result.success) {
      return { values: result.data, errors: {} };
    }
    const errors: FieldErrors<Input> = {};
    // In reverse, so that a field keeps its first issue.
    for (const { path, code, message } of result.error.issues.reverse()) {
      set(errors, path.join('.'), { type: code, message });
    }
    return { values: {}, errors };
  };
}

/** A form that validates with the same schema as the server. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: FormSchema<Input, Output>,
  defaultValues: DefaultValues<Input>,
): UseFormReturn<Input, unknown, Output> {
  return useForm<Input, unknown, Output>({ resolver: createResolver(schema), defaultValues });
}
