import type { FormikHelpers } from 'formik';

import { i18n } from '@/i18n/instance';
import { showToast } from '@/utils/toast';

import { ApiError } from './ApiError';

type FormErrorHelpers = Pick<FormikHelpers<object>, 'setFieldError' | 'setFieldTouched'>;

/** Returns the text to show for `error`: the server's own message for a refusal. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return i18n.t('common.errors.unexpected');
  }
  return error.kind === 'refusal' ? error.message : i18n.t(`common.errors.${error.kind}`);
}

export function showErrorToast(error: unknown): void {
  showToast({ message: getErrorMessage(error), tone: 'error' });
}

/** Shows a refusal beside the fields of `values` that it names, and any other error as a toast. */
export function showFormError(error: unknown, values: object, form: FormErrorHelpers): void {
  const fields = error instanceof ApiError ? error.fields : {};
  const fieldErrors = Object.entries(fields).filter(([name]) => name in values);
  for (const [name, message] of fieldErrors) {
    void form.setFieldTouched(name, true, false);
    form.setFieldError(name, message);
  }
  if (fieldErrors.length === 0) {
    showErrorToast(error);
  }
}
