import { useFormikContext } from 'formik';
import type { ReactElement, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { ChipGroup } from '@/components/ChipGroup';
import { FieldError } from '@/components/FieldError';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { getCurrencyDecimals } from '@/constants/currencies';
import { useFormatters } from '@/i18n';
import { sizes, spacing } from '@/themes';
import { calculatePercentCommission } from '@/utils/money';

import { type CampaignValues, parseCommissionValue } from './campaignValues';

const COMMISSION_TYPES = ['percent', 'fixed'] as const;

interface CommissionFieldProps {
  inputRef: RefObject<TextInput | null>;
  isTypeLocked: boolean;
}

export function CommissionField({ inputRef, isTypeLocked }: CommissionFieldProps): ReactElement {
  const { t } = useTranslation();
  const { values, errors, touched, setFieldValue } = useFormikContext<CampaignValues>();
  const example = useExampleCommission(values);

  return (
    <View style={styles.field}>
      <Text variant="label" color="onSurfaceVariant">
        {t('editor.commission.label')}
      </Text>
      <View style={styles.controls}>
        <View style={styles.types}>
          <ChipGroup
            label={t('editor.commission.type')}
            layout="wrap"
            options={COMMISSION_TYPES.map((value) => ({
              value,
              label: t(`editor.commission.${value}`),
            }))}
            value={values.commissionType}
            isDisabled={isTypeLocked}
            onChange={(commissionType) => void setFieldValue('commissionType', commissionType)}
          />
        </View>
        <View style={styles.input}>
          <TextField
            ref={inputRef}
            name="commissionValue"
            label={t('editor.commission.label')}
            isLabelHidden
            isErrorTextHidden
            variant="figure"
            inputMode="decimal"
            placeholder="0"
            suffix={values.commissionType === 'percent' ? '%' : values.currency}
          />
        </View>
      </View>
      <FieldError message={touched.commissionValue ? errors.commissionValue : undefined} />
      <Text variant="caption" color="onSurfaceVariant">
        {example ?? t(`editor.commission.${values.commissionType}Hint`)}
      </Text>
      {isTypeLocked ? (
        <Banner tone="neutral" icon="lock-outline" message={t('editor.commission.locked')} />
      ) : null}
    </View>
  );
}

/** Returns a sentence that states what the brand pays, once the typed commission is valid. */
function useExampleCommission(values: CampaignValues): string | undefined {
  const { t } = useTranslation();
  const { formatCommission, formatMoney } = useFormatters();
  const { commissionType, currency } = values;
  const commissionValue = parseCommissionValue(values);

  if (commissionValue === undefined) return undefined;
  if (commissionType === 'fixed') {
    return t('editor.commission.fixedExample', {
      commission: formatCommission({ ...values, commissionValue }),
    });
  }

  const saleAmount = getCurrencyDecimals(currency) === 0 ? '5000' : '50';
  return t('editor.commission.percentExample', {
    sale: formatMoney(saleAmount, currency),
    commission: formatMoney(
      calculatePercentCommission(saleAmount, commissionValue, currency),
      currency,
    ),
  });
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, marginTop: spacing.xs },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: spacing.md,
  },
  types: { minHeight: sizes.field, maxWidth: '100%', justifyContent: 'center' },
  input: { flexGrow: 1, flexBasis: 150 },
});
