import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useRequestCode} from '../../../api/auth';
import {Button} from '../../../components/Button';
import {useToast} from '../../../components/Toast';
import {useApiErrors} from '../../../services/useApiErrors';

/** Gives the email time to arrive, because a new code invalidates it. */
const RESEND_DELAY_MS = 30_000;

interface ResendCodeButtonProps {
  email: string;
  /** Skips the delay, because the current code can no longer be accepted. */
  isCodeUnusable: boolean;
  onResent: () => void;
}

export function ResendCodeButton({
  email,
  isCodeUnusable,
  onResent,
}: ResendCodeButtonProps) {
  const {t} = useTranslation('auth');
  const {getErrorMessage} = useApiErrors();
  const showToast = useToast();
  const requestCode = useRequestCode();
  const [now, setNow] = useState(Date.now);
  const [sentAt, setSentAt] = useState(now);
  const seconds = Math.ceil((sentAt + RESEND_DELAY_MS - now) / 1000);
  const isWaiting = seconds > 0 && !isCodeUnusable;

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  function resendCode() {
    requestCode.mutate(email, {
      onSuccess: () => {
        setSentAt(now);
        showToast({message: t('code.resent')});
        onResent();
      },
      onError: error =>
        showToast({tone: 'warning', message: getErrorMessage(error)}),
    });
  }

  return (
    <Button
      variant="secondary"
      icon="email-sync-outline"
      label={isWaiting ? t('code.resendIn', {seconds}) : t('code.resend')}
      disabled={isWaiting}
      isLoading={requestCode.isPending}
      onPress={resendCode}
    />
  );
}
