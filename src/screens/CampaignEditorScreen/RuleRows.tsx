import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ConversionEvent } from '@/api/types';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SwitchRow } from '@/components/SwitchRow';
import { CATEGORIES } from '@/constants/categories';
import { useDisplayNames, useFormatters } from '@/i18n';
import { parseDecimalInput } from '@/utils/parseDecimalInput';
import { createAmountSchema } from '@/utils/validation';

import { DAY_COUNT_SCHEMAS } from './campaignSchema';
import type { CampaignValues } from './campaignValues';
import { NumberRow } from './NumberRow';
import { SelectRow } from './SelectRow';

const CONVERSION_EVENTS: ConversionEvent[] = ['signup', 'sale', 'install', 'booking', 'visit'];

/** The fields that have a default, each as a row that shows its value. */
export function RuleRows({ isCurrencyLocked }: { isCurrencyLocked: boolean }): ReactElement {
  const { t } = useTranslation();
  const { currencyOptions } = useDisplayNames();
  const { values, setFieldValue } = useFormikContext<CampaignValues>();

  return (
    <RowGroup>
      {values.commissionType === 'fixed' ? (
        <SelectRow
          name="conversionEvent"
          title={t('editor.conversionEvent.label')}
          options={CONVERSION_EVENTS.map((value) => ({
            value,
            label: t(`editor.conversionEvent.${value}`),
          }))}
        />
      ) : null}
      <DayCountRow name="cookieDays" presets={[7, 30, 60, 90]} />
      <DayCountRow name="holdDays" presets={[0, 7, 14, 30]} />
      <BudgetCapRow currency={values.currency} />
      {isCurrencyLocked ? (
        <ListRow
          accessible
          title={t('common.currency')}
          subtitle={t('editor.currencyLocked')}
          value={values.currency}
          trailing={<Icon name="lock-outline" size={18} color="onSurfaceVariant" />}
        />
      ) : (
        <SelectRow
          name="currency"
          title={t('common.currency')}
          options={currencyOptions}
          valueText={values.currency}
        />
      )}
      <SelectRow
        name="category"
        title={t('common.category')}
        options={CATEGORIES.map((value) => ({ value, label: t(`categories.singular.${value}`) }))}
      />
      <SwitchRow
        title={t('editor.linkCodes.label')}
        subtitle={t('editor.linkCodes.hint')}
        value={values.acceptsLinkCodes}
        onValueChange={(isOn) => void setFieldValue('acceptsLinkCodes', isOn)}
      />
    </RowGroup>
  );
}

interface DayCountRowProps {
  name: keyof typeof DAY_COUNT_SCHEMAS;
  presets: readonly number[];
}

function DayCountRow({ name, presets }: DayCountRowProps): ReactElement {
  const { t } = useTranslation();

  return (
    <NumberRow
      name={name}
      title={t(`editor.${name}.label`)}
      hint={t(`editor.${name}.hint`)}
      schema={DAY_COUNT_SCHEMAS[name]}
      presets={presets.map(String)}
      formatValue={(value) => t('components.counts.days', { count: Number(value) })}
      inputProps={{ label: t('editor.dayCount'), inputMode: 'numeric' }}
    />
  );
}

function BudgetCapRow({ currency }: { currency: string }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();

  const formatCap = (input: string): string => {
    const amount = parseDecimalInput(input).value;
    return amount ? formatMoney(amount, currency) : t('editor.budgetCap.none');
  };

  return (
    <NumberRow
      name="budgetCap"
      title={t('editor.budgetCap.label')}
      hint={t('editor.budgetCap.hint')}
      schema={createAmountSchema(currency).optional()}
      presets={['']}
      formatValue={formatCap}
      inputProps={{
        label: t('common.amount'),
        inputMode: 'decimal',
        placeholder: '0',
        suffix: currency,
      }}
    />
  );
}
