import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/api/errorMessages';
import { useCurrentUser } from '@/auth';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormScreen } from '@/components/FormScreen';
import { SummaryCard } from '@/components/SummaryCard';
import { TextField } from '@/components/TextField';
import { UnsavedChangesGuard } from '@/components/UnsavedChangesGuard';
import type { RootScreenProps } from '@/navigation/types';

import { usePayoutEmailForm } from './usePayoutEmailForm';

export function PayoutAccountScreen({
  navigation,
}: RootScreenProps<'PayoutAccount'>): ReactElement {
  const { t } = useTranslation();
  const { email, payoutEmail } = useCurrentUser();
  const { form, step, sendCode, isSendingCode } = usePayoutEmailForm(() => {
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <FormikProvider value={form}>
      <FormScreen
        title={t('payoutAccount.title')}
        header={
          <SummaryCard
            icon="bank-outline"
            title={payoutEmail ?? t('payoutAccount.notSet')}
            message={t(payoutEmail ? 'payoutAccount.current' : 'payoutAccount.required')}
          />
        }
        footer={
          <Button
            label={t(step === 'requestCode' ? 'common.requestCode' : 'common.save')}
            requiresConnection
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        }
      >
        <TextField
          name="email"
          label={t('payoutAccount.email')}
          hint={t('payoutAccount.emailHint')}
          icon="email-outline"
          inputMode="email"
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          returnKeyType="done"
        />
        {step === 'requestCode' ? (
          <Banner icon="shield-check-outline" message={t('payoutAccount.codeNeeded', { email })} />
        ) : null}
        {step === 'enterCode' ? (
          <>
            <TextField
              name="code"
              variant="figure"
              label={t('payoutAccount.code')}
              hint={t('payoutAccount.codeHint', { email })}
              inputMode="numeric"
              autoComplete="one-time-code"
              autoFocus
            />
            <Button
              variant="text"
              size="compact"
              label={t('common.resendCode')}
              requiresConnection
              isLoading={isSendingCode}
              onPress={() => void sendCode().catch(showErrorToast)}
            />
          </>
        ) : null}
      </FormScreen>
      <UnsavedChangesGuard hasChanges={form.dirty} />
    </FormikProvider>
  );
}
