import { useField } from 'formik';
import { type ReactElement, use, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { Input, type InputProps } from './Input';
import { SheetTypingContext } from './SheetTypingContext';
import { useInvalidFieldFocus } from '@/hooks/useInvalidFieldFocus';

export interface TextFieldProps extends Omit<InputProps, 'value'> {
  /** The name of a string value in the enclosing Formik form. */
  name: string;
}

export function TextField({
  ref,
  name,
  error,
  onChangeText,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [field, meta, { setValue, setTouched }] = useField<string>(name);
  const reportTyping = use(SheetTypingContext);
  const ownRef = useRef<TextInput>(null);
  const inputRef = ref ?? ownRef;
  useInvalidFieldFocus(name, inputRef);

  // Formik's value reaches a sheet's portal one render late. An input controlled by it directly
  // would revert each keystroke for that render, which moves the caret and ends IME composition.
  const [draft, setDraft] = useState({ text: field.value, formValue: field.value });
  if (draft.formValue !== field.value) setDraft({ text: field.value, formValue: field.value });

  return (
    <Input
      {...inputProps}
      ref={inputRef}
      value={draft.text}
      error={error ?? (meta.touched ? meta.error : undefined)}
      onChangeText={(text) => {
        setDraft({ text, formValue: field.value });
        void setValue(text);
        reportTyping?.();
        onChangeText?.(text);
      }}
      onBlur={(event) => {
        void setTouched(true);
        onBlur?.(event);
      }}
    />
  );
}
