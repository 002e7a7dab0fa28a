import { FormikProvider, useFormik } from 'formik';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { showFormError } from '@/api/errorMessages';
import { usePreviewSaleMutation } from '@/api/sales';
import type { Campaign, SalePreview } from '@/api/types';
import { Button } from '@/components/Button';
import { FormScreen } from '@/components/FormScreen';
import { TextField } from '@/components/TextField';
import { UnsavedChangesGuard } from '@/components/UnsavedChangesGuard';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFormatters } from '@/i18n';
import { playSuccessHaptic } from '@/utils/haptics';

import { CodeScanner } from './CodeScanner';
import { createSaleSchema } from './saleSchema';
import { SaleSheets } from './SaleSheets';
import { ScannerNotice } from './ScannerNotice';

export function SaleForm({ campaign }: { campaign: Campaign }): ReactElement {
  const { t } = useTranslation();
  const { formatCommission } = useFormatters();
  const amountRef = useRef<TextInput>(null);
  const previewMutation = usePreviewSaleMutation(campaign.id);
  const sheet = useDisclosure();
  const [sale, setSale] = useState<SalePreview>();
  const [isScanned, setIsScanned] = useState(false);
  const schema = createSaleSchema(campaign);

  const form = useFormik({
    initialValues: { linkCode: '', saleAmount: '' },
    validationSchema: schema,
    onSubmit: async (values, helpers) => {
      try {
        setSale(await previewMutation.mutateAsync(schema.cast(values)));
        sheet.open();
      } catch (error) {
        showFormError(error, values, helpers);
      }
    },
  });

  const applyScannedCode = (linkCode: string): void => {
    playSuccessHaptic();
    setIsScanned(true);
    void form.setFieldValue('linkCode', linkCode);
    if (campaign.commissionType === 'percent') amountRef.current?.focus();
  };

  const startNextSale = (): void => {
    setSale(undefined);
    setIsScanned(false);
    form.resetForm();
  };

  return (
    <FormikProvider value={form}>
      <FormScreen
        title={t('recordSale.title')}
        subtitle={campaign.title}
        header={
          isScanned ? (
            <ScannerNotice
              icon="check"
              title={t('recordSale.scanner.scanned')}
              action={{
                label: t('recordSale.scanner.scanAgain'),
                onPress: () => setIsScanned(false),
              }}
            />
          ) : (
            <CodeScanner onScan={sheet.isOpen ? undefined : applyScannedCode} />
          )
        }
        footer={
          <Button
            label={t('recordSale.review')}
            requiresConnection
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        }
      >
        <TextField
          name="linkCode"
          label={t('recordSale.linkCode.label')}
          hint={t('recordSale.linkCode.hint')}
          variant="figure"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => amountRef.current?.focus()}
        />
        <TextField
          ref={amountRef}
          name="saleAmount"
          label={t('recordSale.saleAmount.label')}
          hint={t(`recordSale.saleAmount.${campaign.commissionType}Hint`, {
            commission: formatCommission(campaign),
          })}
          variant="figure"
          inputMode="decimal"
          placeholder="0"
          suffix={campaign.currency}
          onSubmitEditing={form.submitForm}
        />
      </FormScreen>
      <SaleSheets
        campaignId={campaign.id}
        sale={sale}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        onRecorded={startNextSale}
      />
      <UnsavedChangesGuard hasChanges={form.dirty} />
    </FormikProvider>
  );
}
