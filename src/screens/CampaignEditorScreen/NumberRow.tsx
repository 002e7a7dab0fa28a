import { FormikProvider, useField, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object, type StringSchema } from 'yup';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/ChipGroup';
import { TextField, type TextFieldProps } from '@/components/TextField';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFormatters } from '@/i18n';

import type { CampaignValues } from './campaignValues';
import { FieldRow } from './FieldRow';

interface NumberInputOptions {
  schema: StringSchema<string | undefined>;
  /** Values that one tap applies. */
  presets: readonly string[];
  formatValue: (value: string) => string;
  inputProps: Pick<TextFieldProps, 'label' | 'inputMode' | 'placeholder' | 'suffix'>;
}

interface NumberRowProps extends NumberInputOptions {
  name: keyof CampaignValues;
  title: string;
  hint: string;
}

/** A numeric field that is edited in a sheet. Only a valid value reaches the campaign's form. */
export function NumberRow({ name, title, hint, ...inputOptions }: NumberRowProps): ReactElement {
  const [{ value }, , { setValue }] = useField<string>(name);
  const sheet = useDisclosure();

  const applyValue = (nextValue: string): void => {
    void setValue(nextValue);
    sheet.close();
  };

  return (
    <>
      <FieldRow
        name={name}
        title={title}
        value={inputOptions.formatValue(value)}
        onPress={sheet.open}
      />
      <BottomSheet isOpen={sheet.isOpen} onClose={sheet.close} title={title} subtitle={hint}>
        <NumberForm {...inputOptions} initialValue={value} onApply={applyValue} />
      </BottomSheet>
    </>
  );
}

interface NumberFormProps extends NumberInputOptions {
  initialValue: string;
  onApply: (value: string) => void;
}

function NumberForm({
  schema,
  presets,
  formatValue,
  inputProps,
  initialValue,
  onApply,
}: NumberFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatDecimalInput } = useFormatters();
  const form = useFormik({
    initialValues: { number: initialValue },
    validationSchema: object({ number: schema }),
    onSubmit: ({ number }) => onApply(formatDecimalInput(schema.cast(number) ?? '')),
  });

  return (
    <FormikProvider value={form}>
      <TextField
        {...inputProps}
        name="number"
        variant="figure"
        selectTextOnFocus
        onSubmitEditing={form.submitForm}
      />
      <ChipGroup
        label={t('editor.commonChoices')}
        layout="wrap"
        options={presets.map((value) => ({ value, label: formatValue(value) }))}
        value={form.values.number}
        onChange={onApply}
      />
      <Button label={t('common.done')} onPress={form.submitForm} />
    </FormikProvider>
  );
}
