import type { ReactElement } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Text, type TextProps } from './Text';

interface FieldErrorProps extends Pick<TextProps, 'style'> {
  /** Nothing is rendered while this is undefined. */
  message: string | undefined;
}

export function FieldError({ message, style }: FieldErrorProps): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;

  return (
    <Text variant="caption" color="error" role="alert" style={style}>
      {message}
    </Text>
  );
}
