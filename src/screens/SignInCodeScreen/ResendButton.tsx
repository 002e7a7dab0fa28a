import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestCodeMutation } from '@/api/auth';
import { showErrorToast } from '@/api/errorMessages';
import { Button } from '@/components/Button';
import { showToast } from '@/utils/toast';

/** Gives the mail time to arrive before another of the limited number of codes is spent. */
export const RESEND_DELAY_SECONDS = 30;

/** Counts by the clock, because timers stop while the user is in their mail app. */
function useCountdown(durationSeconds: number): { remainingSeconds: number; restart: () => void } {
  const [startTime, setStartTime] = useState(Date.now);
  const [currentTime, setCurrentTime] = useState(startTime);
  const elapsedSeconds = Math.max(0, Math.floor((currentTime - startTime) / 1000));
  const remainingSeconds = Math.max(0, durationSeconds - elapsedSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const interval = setInterval(() => setCurrentTime(Date.now()), 1000);
    return (): void => clearInterval(interval);
  }, [isRunning]);

  return { remainingSeconds, restart: () => setStartTime(Date.now()) };
}

export function ResendButton({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const requestCode = useRequestCodeMutation();
  const { remainingSeconds, restart } = useCountdown(RESEND_DELAY_SECONDS);

  const handleSuccess = (): void => {
    restart();
    showToast({ message: t('welcome.code.resent') });
  };

  return (
    <Button
      variant="text"
      size="compact"
      label={t('common.resendCode')}
      isDisabled={remainingSeconds > 0}
      disabledReason={t('welcome.code.resendDelay', { count: remainingSeconds })}
      isLoading={requestCode.isPending}
      requiresConnection
      onPress={() =>
        requestCode.mutate({ email }, { onSuccess: handleSuccess, onError: showErrorToast })
      }
    />
  );
}
