import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRecordSaleMutation } from '@/api/conversions';
import type { Conversion, SalePreview } from '@/api/types';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconCircle } from '@/components/IconCircle';
import { playSuccessHaptic } from '@/utils/haptics';

import { SaleSummary } from './SaleSummary';

export interface PreviewedSale extends SalePreview {
  /** The idempotency key of every attempt to record this sale. */
  requestId: string;
}

interface SaleSheetsProps {
  campaignId: string;
  sale: PreviewedSale | undefined;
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

  const recordSale = ({ requestId, linkCode, saleAmount }: PreviewedSale): void => {
    // Unlike mutate's callbacks, the promise also settles after the sheet was dismissed.
    // A failure is shown through mutation.error.
    mutation.mutateAsync({ requestId, linkCode, saleAmount }).then(showResult, () => undefined);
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
        onConfirm={() => sale && recordSale(sale)}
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
