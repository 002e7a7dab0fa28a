import { useField } from 'formik';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FieldError } from '@/components/FieldError';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { spacing } from '@/themes';

import type { CampaignValues } from './campaignValues';

interface FieldRowProps extends Pick<ListRowProps, 'title' | 'value'> {
  name: keyof CampaignValues;
  onPress: () => void;
}

/** A row that opens a field's sheet and shows the field's error. */
export function FieldRow({ name, ...rowProps }: FieldRowProps): ReactElement {
  const [, { error }] = useField(name);

  return (
    <>
      <ListRow {...rowProps} />
      <FieldError message={error} style={styles.error} />
    </>
  );
}

const styles = StyleSheet.create({
  error: { marginTop: -spacing.md, padding: spacing.card, paddingTop: 0 },
});
