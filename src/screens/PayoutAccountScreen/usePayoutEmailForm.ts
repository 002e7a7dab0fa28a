import { useFormik, type FormikContextType } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { mixed, object } from 'yup';

import { useRequestPayoutEmailCodeMutation, useSetPayoutEmailMutation } from '@/api/account';
import { hasErrorCode } from '@/api/ApiError';
import { getErrorMessage, showFormError } from '@/api/errorMessages';
import { useCurrentUser } from '@/auth';
import { showToast } from '@/utils/toast';
import { createCodeSchema, createEmailSchema } from '@/utils/validation';

const emailSchema = createEmailSchema();
const codeSchema = createCodeSchema();

/** The account's own address is saved directly; any other needs a code sent to that address. */
type PayoutEmailStep = 'save' | 'requestCode' | 'enterCode';

interface PayoutEmailForm {
  form: FormikContextType<{ email: string; code: string }>;
  step: PayoutEmailStep;
  sendCode: () => Promise<void>;
  isSendingCode: boolean;
}

export function usePayoutEmailForm(onSaved: () => void): PayoutEmailForm {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const codeMutation = useRequestPayoutEmailCodeMutation();
  const { mutateAsync: setPayoutEmail } = useSetPayoutEmailMutation();
  const [isCodeSent, setIsCodeSent] = useState(false);

  function getStep(input: string | undefined): PayoutEmailStep {
    const email = emailSchema.cast(input, { assert: false });
    if (email === user.email || email === user.payoutEmail) return 'save';
    return isCodeSent ? 'enterCode' : 'requestCode';
  }

  async function sendCode(): Promise<void> {
    await codeMutation.mutateAsync();
    setIsCodeSent(true);
    showToast({ message: t('payoutAccount.codeSent') });
  }

  async function saveEmail(email: string, code?: string): Promise<void> {
    if (email !== user.payoutEmail) await setPayoutEmail({ email, code });
    form.resetForm({ values: { email, code: '' }, isSubmitting: true });
    showToast({ message: t('payoutAccount.saved') });
    onSaved();
  }

  const form = useFormik({
    initialValues: { email: user.payoutEmail ?? user.email, code: '' },
    validationSchema: object({
      email: emailSchema,
      code: mixed().when('email', ([email], schema) =>
        getStep(email) === 'enterCode' ? codeSchema : schema,
      ),
    }),
    onSubmit: async (values, helpers) => {
      const email = emailSchema.cast(values.email);
      const step = getStep(email);
      try {
        if (step === 'requestCode') await sendCode();
        else
          await saveEmail(email, step === 'enterCode' ? codeSchema.cast(values.code) : undefined);
      } catch (error) {
        if (hasErrorCode(error, 'invalid_code'))
          helpers.setFieldError('code', getErrorMessage(error));
        else showFormError(error, values, helpers);
      }
      // Submitting marks every field as touched, which would flag the code at its first digit.
      if (step === 'requestCode') await helpers.setFieldTouched('code', false, false);
    },
  });

  return {
    form,
    step: getStep(form.values.email),
    sendCode,
    isSendingCode: codeMutation.isPending,
  };
}
