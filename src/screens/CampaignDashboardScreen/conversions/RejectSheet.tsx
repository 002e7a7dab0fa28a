import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useRejectConversionMutation } from '@/api/conversions';
import type { Conversion } from '@/api/types';
import { ChipGroup } from '@/components/ChipGroup';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { TextField } from '@/components/TextField';
import { useFormatters } from '@/i18n';
import { showToast } from '@/utils/toast';
import { createTextSchema } from '@/utils/validation';

const SUGGESTED_REASONS = ['cancelled', 'duplicate', 'terms'] as const;

const rejectionSchema = object({ reason: createTextSchema({ max: 200 }) });

interface RejectSheetProps {
  /** The sheet is closed while this is null. */
  conversion: Conversion | null;
  onClose: () => void;
}

export function RejectSheet({ conversion, onClose }: RejectSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const rejection = useRejectConversionMutation();

  const form = useFormik({
    initialValues: { reason: '' },
    validationSchema: rejectionSchema,
    onSubmit: (values) => {
      if (!conversion) return;
      rejection.mutate(
        { id: conversion.id, ...rejectionSchema.cast(values) },
        { onSuccess: showRejection },
      );
    },
  });

  function showRejection(): void {
    showToast({ message: t('dashboard.reject.done') });
    closeSheet();
  }

  function closeSheet(): void {
    onClose();
    form.resetForm();
    rejection.reset();
  }

  const amount = conversion && formatMoney(conversion.commission, conversion.currency);
  const promoter = conversion?.promoterName;
  const suggestions = SUGGESTED_REASONS.map((name) => t(`dashboard.reject.${name}`));

  return (
    <FormikProvider value={form}>
      <ConfirmSheet
        isOpen={conversion !== null}
        onClose={closeSheet}
        title={t('dashboard.reject.title')}
        message={t('dashboard.reject.message', { promoter, amount })}
        confirmLabel={t('dashboard.reject.action')}
        isDestructive
        requiresConnection
        isLoading={rejection.isPending}
        error={rejection.error}
        onConfirm={form.submitForm}
      >
        <TextField
          name="reason"
          label={t('dashboard.reject.reason')}
          placeholder={t('dashboard.reject.placeholder')}
          returnKeyType="done"
        />
        <ChipGroup
          label={t('dashboard.reject.suggestions')}
          layout="wrap"
          options={suggestions.map((reason) => ({ value: reason, label: reason }))}
          value={form.values.reason}
          onChange={(reason) => void form.setFieldValue('reason', reason)}
        />
      </ConfirmSheet>
    </FormikProvider>
  );
}
