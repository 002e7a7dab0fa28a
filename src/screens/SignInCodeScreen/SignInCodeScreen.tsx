import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isConnectionError } from '@/api/ApiError';
import { useVerifyCodeMutation } from '@/api/auth';
import { getErrorMessage, showErrorToast } from '@/api/errorMessages';
import { useSignIn } from '@/auth';
import { Button } from '@/components/Button';
import { FormScreen } from '@/components/FormScreen';
import { RetryBanner } from '@/components/RetryBanner';
import { StepHeading } from '@/components/StepHeading';
import { Text } from '@/components/Text';
import type { RootScreenProps } from '@/navigation/types';

import { CODE_LENGTH, CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';

export function SignInCodeScreen({ route }: RootScreenProps<'SignInCode'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation();
  const signIn = useSignIn();
  const verifyCode = useVerifyCodeMutation();
  const [code, setCode] = useState('');
  const [codeError, setCodeError] = useState<string>();

  const submitCode = (submittedCode: string): void => {
    if (verifyCode.isPending) return;
    if (submittedCode.length < CODE_LENGTH) {
      setCodeError(t('validation.code'));
      return;
    }
    verifyCode.mutate(
      { email, code: submittedCode },
      {
        onSuccess: (session) => void signIn(session).catch(showErrorToast),
        onError: (error) => {
          if (isConnectionError(error)) return;
          // Emptied, because a paste or an autofill would be appended to the refused digits.
          setCode('');
          setCodeError(getErrorMessage(error));
        },
      },
    );
  };

  const changeCode = (nextCode: string): void => {
    if (nextCode === code) return;
    setCode(nextCode);
    setCodeError(undefined);
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
  };

  return (
    <FormScreen
      header={
        <StepHeading
          title={t('welcome.code.title')}
          message={t('welcome.code.message', { email })}
        />
      }
      footer={
        <Button
          label={t('welcome.code.submit')}
          isLoading={verifyCode.isPending}
          requiresConnection
          onPress={() => submitCode(code)}
        />
      }
    >
      <CodeInput
        label={t('welcome.code.label')}
        value={code}
        error={codeError}
        onChange={changeCode}
      />
      <RetryBanner error={verifyCode.error} onRetry={() => submitCode(code)} />
      <Text variant="caption" color="onSurfaceVariant" align="center">
        {t('welcome.code.hint')}
      </Text>
      <ResendButton email={email} />
    </FormScreen>
  );
}
