import { useNavigation } from '@react-navigation/native';
import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { object } from 'yup';

import { ApiError, isConnectionError } from '@/api/ApiError';
import { usePasskeySignInMutation, useRequestCodeMutation } from '@/api/auth';
import { useConfigQuery } from '@/api/config';
import { getErrorMessage, showFormError } from '@/api/errorMessages';
import { useSignIn } from '@/auth';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { RetryBanner } from '@/components/RetryBanner';
import { TextField } from '@/components/TextField';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/services';
import { spacing } from '@/themes';
import { showToast } from '@/utils/toast';
import { createEmailSchema } from '@/utils/validation';

const signInSchema = object({ email: createEmailSchema() });

export function SignInForm(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { passkeys } = useServices();
  const isOnline = useIsOnline();
  const configQuery = useConfigQuery();
  const requestCode = useRequestCodeMutation();
  const isUnreachable =
    !isOnline ||
    (configQuery.error instanceof ApiError && configQuery.error.kind === 'unreachable');

  const form = useFormik({
    initialValues: { email: '' },
    validationSchema: signInSchema,
    onSubmit: async (values, helpers) => {
      const { email } = signInSchema.cast(values);
      try {
        await requestCode.mutateAsync({ email });
        navigation.navigate('SignInCode', { email });
      } catch (error) {
        if (!isConnectionError(error)) showFormError(error, values, helpers);
      }
    },
  });

  const submitForm = (): void => {
    if (!form.isSubmitting && !isUnreachable) void form.submitForm();
  };

  return (
    <FormikProvider value={form}>
      <View style={styles.form}>
        {isUnreachable ? (
          <Banner
            tone="warning"
            icon="cloud-off-outline"
            message={t('welcome.unreachable')}
            // Offline, the check repeats by itself as soon as there is a connection.
            action={
              isOnline
                ? {
                    label: t('common.retry'),
                    isLoading: configQuery.isFetching,
                    onPress: () => void configQuery.refetch(),
                  }
                : undefined
            }
          />
        ) : (
          <RetryBanner error={requestCode.error} onRetry={submitForm} />
        )}
        <TextField
          name="email"
          label={t('welcome.email')}
          isLabelHidden
          placeholder={t('welcome.email')}
          icon="email-outline"
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          inputMode="email"
          returnKeyType="send"
          onSubmitEditing={submitForm}
        />
        <Button
          label={t('common.requestCode')}
          isLoading={form.isSubmitting}
          isDisabled={isUnreachable}
          onPress={submitForm}
        />
        {passkeys.isSupported() ? <PasskeyButton isDisabled={isUnreachable} /> : null}
      </View>
    </FormikProvider>
  );
}

function PasskeyButton({ isDisabled }: { isDisabled: boolean }): ReactElement {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const passkeySignIn = usePasskeySignInMutation();

  const signInWithPasskey = async (): Promise<void> => {
    try {
      const session = await passkeySignIn.mutateAsync();
      if (session) await signIn(session);
    } catch (error) {
      const message =
        error instanceof ApiError ? getErrorMessage(error) : t('welcome.passkeyFailed');
      showToast({ message, tone: 'error' });
    }
  };

  return (
    <Button
      variant="secondary"
      icon="fingerprint"
      label={t('welcome.usePasskey')}
      isLoading={passkeySignIn.isPending}
      isDisabled={isDisabled}
      onPress={() => void signInWithPasskey()}
    />
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
});
