import type { ComponentProps, ReactElement } from 'react';

import { radii, sizes } from '@/themes';

import { QueryContent } from './QueryContent';
import { ScrollScreen } from './ScrollScreen';
import { Skeleton } from './Skeleton';

const SKELETON_FIELD_COUNT = 4;

interface PendingScreenProps extends Pick<ComponentProps<typeof QueryContent>, 'query'> {
  title: string;
}

/** Takes a form's place while `query` has no data: its loading, error or offline state. */
export function PendingScreen({ title, query }: PendingScreenProps): ReactElement {
  const skeleton = Array.from({ length: SKELETON_FIELD_COUNT }, (_, index) => (
    <Skeleton key={index} height={sizes.field} radius={radii.field} />
  ));

  return (
    <ScrollScreen title={title}>
      <QueryContent query={query} skeleton={skeleton}>
        {() => null}
      </QueryContent>
    </ScrollScreen>
  );
}
