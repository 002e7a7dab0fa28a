import { useField } from 'formik';
import type { ReactElement } from 'react';

import { type SelectOption, SelectSheet } from '@/components/SelectSheet';
import { useDisclosure } from '@/hooks/useDisclosure';

import type { CampaignValues } from './campaignValues';
import { FieldRow } from './FieldRow';

interface SelectRowProps {
  name: keyof CampaignValues;
  title: string;
  options: readonly SelectOption<string>[];
  /** Replaces the selected option's label in the row. */
  valueText?: string;
}

export function SelectRow({ name, title, options, valueText }: SelectRowProps): ReactElement {
  const [{ value }, , { setValue }] = useField<string>(name);
  const sheet = useDisclosure();

  return (
    <>
      <FieldRow
        name={name}
        title={title}
        value={valueText ?? options.find((option) => option.value === value)?.label}
        onPress={sheet.open}
      />
      <SelectSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={title}
        options={options}
        value={value}
        onSelect={setValue}
      />
    </>
  );
}
