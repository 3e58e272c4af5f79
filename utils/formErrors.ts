import { type FieldPath, type FieldValues, get, type UseFormReturn } from 'react-hook-form';
import { ApiError, messageOf } from '@/services/apiError';

/** Puts each fault beside its field. One that names no field of the form becomes `errors.root`. */
export function showOnForm<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  const faults = Object.entries(error instanceof ApiError ? error.fields : {}).filter(
    ([name]) => get(form.getValues(), name) !== undefined,
  );
  for (const [name, message] of faults) form.setError(name as FieldPath<Values>, { message });
  if (faults.length === 0) form.setError('root', { message: messageOf(error) });
}
