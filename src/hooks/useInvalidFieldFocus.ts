import { useFormikContext } from 'formik';
import { type RefObject, useEffect, useEffectEvent } from 'react';
import type { TextInput } from 'react-native';

/** The `errors` of each submission for which a field has already taken the focus. */
const handledErrors = new WeakSet<object>();

/**
 * Focuses the field `name` if it is the first with an error after a submission, which scrolls its
 * message into view. Effects run in the order of the fields on screen.
 */
export function useInvalidFieldFocus(name: string, inputRef: RefObject<TextInput | null>): void {
  const { errors, getFieldMeta, isSubmitting, submitCount } = useFormikContext();

  const focusIfFirstInvalid = useEffectEvent(() => {
    if (!getFieldMeta(name).error || handledErrors.has(errors)) return;
    handledErrors.add(errors);
    inputRef.current?.focus();
  });

  useEffect(() => {
    if (submitCount > 0 && !isSubmitting) focusIfFirstInvalid();
  }, [isSubmitting, submitCount]);
}
