import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object, ref, string } from 'yup';

import { showFormError } from '@/api/errorMessages';
import { useCreateFundingMutation } from '@/api/funding';
import { Button } from '@/components/Button';
import { SelectField } from '@/components/SelectField';
import { TextField } from '@/components/TextField';
import { useDisplayNames, useFormatters } from '@/i18n';
import { roundMoney } from '@/utils/money';
import { createAmountSchema } from '@/utils/validation';

import { useOpenCheckout } from './useOpenCheckout';

const fundingSchema = object({
  amount: createAmountSchema(ref<string>('currency')),
  currency: string().required(),
});

interface FundFormProps {
  initialCurrency: string;
  findShortfall: (currency: string) => string | undefined;
  onCreated: () => void;
}

export function FundForm({
  initialCurrency,
  findShortfall,
  onCreated,
}: FundFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatDecimalInput, formatMoney } = useFormatters();
  const { currencyOptions } = useDisplayNames();
  const { mutateAsync: createFunding } = useCreateFundingMutation();
  const openCheckout = useOpenCheckout();

  function suggestAmount(currency: string): string {
    return formatDecimalInput(findShortfall(currency) ?? '');
  }

  const form = useFormik({
    initialValues: { amount: suggestAmount(initialCurrency), currency: initialCurrency },
    validationSchema: fundingSchema,
    onSubmit: async (values, helpers) => {
      try {
        const funding = await createFunding(fundingSchema.cast(values));
        onCreated();
        openCheckout(funding);
      } catch (error) {
        showFormError(error, values, helpers);
      }
    },
  });
  const { amount, currency } = form.values;
  const shortfall = findShortfall(currency);

  // A suggested amount follows the currency; a typed amount is kept.
  function updateSuggestion(nextCurrency: string): void {
    if (amount === suggestAmount(currency)) {
      void form.setValues({ amount: suggestAmount(nextCurrency), currency: nextCurrency });
    }
  }

  return (
    <FormikProvider value={form}>
      <TextField
        name="amount"
        variant="figure"
        label={t('common.amount')}
        hint={
          shortfall && t('funding.form.shortfallHint', { amount: formatMoney(shortfall, currency) })
        }
        placeholder={formatDecimalInput(roundMoney('0', currency))}
        suffix={currency}
        inputMode="decimal"
        returnKeyType="done"
        selectTextOnFocus
      />
      <SelectField
        name="currency"
        label={t('common.currency')}
        hint={t('funding.form.currencyHint')}
        options={currencyOptions}
        onChange={updateSuggestion}
      />
      <Button
        icon="lock-outline"
        label={t('funding.form.submit')}
        requiresConnection
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </FormikProvider>
  );
}
