import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DeletionPreview } from '@/api/types';
import { CopyField } from '@/components/CopyField';
import { DetailRow } from '@/components/DetailRow';
import { MoneyText } from '@/components/MoneyText';
import { RowSection } from '@/components/RowSection';

const AMOUNT_ROWS = [
  { field: 'forfeitedCommission', icon: 'cash-remove', tone: 'error' },
  { field: 'owedCommission', icon: 'account-cash-outline', tone: 'primary' },
  { field: 'uncoveredCommission', icon: 'cancel', tone: 'error' },
  { field: 'unspentFunds', icon: 'cash-refund', tone: 'success' },
] as const;

/** The money that a deletion affects; renders nothing when there is none. */
export function DeletionAmounts({ preview }: { preview: DeletionPreview }): ReactElement | null {
  const { t } = useTranslation();
  const rows = AMOUNT_ROWS.filter(({ field }) => preview[field].length > 0);
  if (rows.length === 0) return null;

  return (
    <>
      <RowSection label={t('settings.deleteAccount.money.label')}>
        {rows.map(({ field, ...appearance }) => (
          <DetailRow
            key={field}
            {...appearance}
            title={t(`settings.deleteAccount.money.${field}.title`)}
            details={[t(`settings.deleteAccount.money.${field}.description`)]}
            trailing={
              <View style={styles.amounts}>
                {preview[field].map((money) => (
                  <MoneyText key={money.currency} {...money} />
                ))}
              </View>
            }
          />
        ))}
      </RowSection>
      {preview.refundReference ? (
        <CopyField
          label={t('settings.deleteAccount.money.refundReference')}
          value={preview.refundReference}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  amounts: { alignItems: 'flex-end' },
});
