import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRecordSaleMutation } from '@/api/sales';
import type { Conversion, SalePreview } from '@/api/types';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconCircle } from '@/components/IconCircle';
import { playSuccessHaptic } from '@/utils/haptics';

import { SaleSummary } from './SaleSummary';

interface SaleSheetsProps {
  campaignId: string;
  sale: SalePreview | undefined;
  isOpen: boolean;
  onClose: () => void;
  onRecorded: () => void;
}

/** Asks to confirm `sale`, then shows the recorded conversion. */
export function SaleSheets({
  campaignId,
  sale,
  isOpen,
  onClose,
  onRecorded,
}: SaleSheetsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mutation = useRecordSaleMutation(campaignId);
  const [conversion, setConversion] = useState<Conversion | null>(null);

  const closeSheets = (): void => {
    onClose();
    setConversion(null);
    mutation.reset();
  };

  const showResult = (recordedConversion: Conversion): void => {
    playSuccessHaptic();
    setConversion(recordedConversion);
    onRecorded();
  };

  return (
    <>
      <ConfirmSheet
        isOpen={isOpen && conversion === null}
        onClose={closeSheets}
        title={t('recordSale.confirm.title')}
        message={t(
          mutation.isError ? 'recordSale.confirm.safeToRetry' : 'recordSale.confirm.message',
        )}
        confirmLabel={t('recordSale.confirm.action')}
        requiresConnection
        isLoading={mutation.isPending}
        error={mutation.error}
        onConfirm={() => sale && mutation.mutate(sale, { onSuccess: showResult })}
      >
        {sale ? <SaleSummary sale={sale} /> : null}
      </ConfirmSheet>
      <BottomSheet
        isOpen={conversion !== null}
        onClose={closeSheets}
        title={t('recordSale.recorded.title')}
      >
        <View style={styles.successIcon}>
          <IconCircle icon="check-bold" tone="success" size={64} />
        </View>
        {conversion ? <SaleSummary sale={conversion} /> : null}
        <ButtonRow>
          <Button label={t('common.done')} variant="secondary" onPress={navigation.goBack} />
          <Button label={t('recordSale.recorded.next')} onPress={closeSheets} />
        </ButtonRow>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  successIcon: { alignItems: 'center' },
});
