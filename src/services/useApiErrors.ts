import {
  get,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';

import {i18n, translateErrorCode} from '../i18n/i18n';
import {useLanguage} from '../i18n/useLanguage';
import {ApiError} from './ApiError';

/** Returns the text for `error` from any namespace's `errors` group. */
function getErrorMessage(error: unknown): string {
  const message =
    error instanceof ApiError && translateErrorCode(error.code, error.params);
  return message || i18n.t('app:errors.unknown');
}

/** Shows each field error beside its field, and any other error as `errors.root`. */
function setFormErrors<Values extends FieldValues>(
  error: unknown,
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
): void {
  const fieldErrors = error instanceof ApiError ? error.fields : [];
  const formFieldErrors = fieldErrors.filter(
    ({field}) => get(form.getValues(), field) !== undefined,
  );
  for (const {field, code} of formFieldErrors) {
    form.setError(field as Path<Values>, {
      message: translateErrorCode(code) ?? i18n.t('validation.invalid'),
    });
  }
  if (fieldErrors.length === 0 || formFieldErrors.length < fieldErrors.length) {
    form.setError('root', {message: getErrorMessage(error)});
  }
}

const apiErrorFunctions = {getErrorMessage, setFormErrors};

/** Re-renders the caller when the language changes. Both functions are stable. */
export function useApiErrors(): typeof apiErrorFunctions {
  useLanguage();
  return apiErrorFunctions;
}
