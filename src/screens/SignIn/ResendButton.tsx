import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import {
  getResendDelayS,
  type CodeRequest,
} from '../../domain/account/signInCode';
import { formatWait } from './formatWait';

interface ResendButtonProps {
  request: CodeRequest;
  onPress: () => void;
}

/** Counts down against the clock, so that time spent in the mail app counts too. */
export function ResendButton({ request, onPress }: ResendButtonProps) {
  const { t } = useTranslation();
  const [nowMs, setNowMs] = useState(() => Date.now());
  const delayS = getResendDelayS(request, nowMs);

  useEffect(() => {
    const interval = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(interval);
  }, []);

  return (
    <Button
      variant="link"
      label={
        delayS > 0
          ? t('signIn.resendIn', { duration: formatWait(t, delayS) })
          : t('signIn.resend')
      }
      isDisabled={delayS > 0}
      onPress={onPress}
    />
  );
}
