import type { FieldPath, FieldValues, UseFormSetError } from 'react-hook-form';
import { hasErrorCode, RequestError } from '../../services/requestError';

/**
 * Shows the field errors of a refused request at their form fields. `formFieldByRequestField`
 * maps the request fields whose form field has another name.
 */
export function applyServerErrors<Values extends FieldValues>(
  error: unknown,
  setError: UseFormSetError<Values>,
  formFieldByRequestField: Record<string, FieldPath<Values>> = {},
): void {
  if (!(error instanceof RequestError)) return;
  for (const [requestField, message] of Object.entries(error.fields)) {
    setError(formFieldByRequestField[requestField] ?? (requestField as FieldPath<Values>), {
      message,
    });
  }
}

/** Returns `error`, or null if `applyServerErrors` already shows it at a field. */
export function omitFieldError(error: unknown): unknown {
  return hasErrorCode(error, 'invalid_input') ? null : error;
}
