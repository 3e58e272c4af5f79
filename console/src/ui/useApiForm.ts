import { schemaResolver, useForm, type UseFormReturnType } from '@mantine/form';
import { type SyntheticEvent, useState } from 'react';
import type { z } from 'zod';
import { type Action, useAction } from '../api/queries';

interface Options<Values, Input, Reply> extends Action<Input, Reply> {
  /** The schema that the server checks the same input with. */
  schema: z.ZodType<Input>;
  initialValues: Values;
}

export interface Submission {
  submit(event?: SyntheticEvent): void;
  isSending: boolean;
  /** A refusal that belongs to no field on the form. */
  refusal: string | null;
}

export interface ApiForm<Values> extends Submission {
  fields: UseFormReturnType<Values>;
}

/** Puts each fault, the schema's or the server's, beside its field, and moves focus to the first. */
export function useApiForm<Values extends Record<string, unknown>, Input, Reply>({
  schema,
  initialValues,
  ...action
}: Options<Values, Input, Reply>): ApiForm<Values> {
  const fields = useForm<Values>({
    initialValues,
    validate: schemaResolver(schema, { sync: true }),
  });
  const [refusal, setRefusal] = useState<string | null>(null);

  function showFaults(paths: string[], message: string): void {
    const input = paths.map((path) => fields.getInputNode(path)).find(Boolean);
    if (input) input.focus();
    else setRefusal(message);
  }

  const { mutate, isPending } = useAction({
    ...action,
    onRefused(error) {
      fields.setErrors(error.fields);
      if (error.code !== 'signed_out') showFaults(Object.keys(error.fields), error.message);
      return action.onRefused?.(error);
    },
  });

  async function submit(event?: SyntheticEvent): Promise<void> {
    event?.preventDefault();
    if (isPending) return;
    setRefusal(null);
    const { hasErrors, errors } = await fields.validate();
    if (hasErrors) showFaults(Object.keys(errors), String(Object.values(errors)[0]));
    else mutate(schema.parse(fields.getValues()));
  }

  return { fields, submit, isSending: isPending, refusal };
}
