import { useField } from 'formik';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { FieldError } from '@/components/FieldError';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { spacing } from '@/themes';

import type { CampaignValues } from './campaignValues';

interface FieldRowProps extends Pick<ListRowProps, 'title' | 'value'> {
  name: keyof CampaignValues;
  onPress: () => void;
}

/** A row that opens a field's sheet and shows the field's error. */
export function FieldRow({ name, onPress, ...rowProps }: FieldRowProps): ReactElement {
  const [, { error }] = useField(name);

  const openSheet = (): void => {
    // The keyboard of a focused text field would cover the sheet.
    Keyboard.dismiss();
    onPress();
  };

  return (
    <>
      <ListRow {...rowProps} onPress={openSheet} />
      <FieldError message={error} style={styles.error} />
    </>
  );
}

const styles = StyleSheet.create({
  error: { marginTop: -spacing.md, padding: spacing.card, paddingTop: 0 },
});
