import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import type { en } from '../../i18n/locales/en';
import { ApiError, type ApiErrorCode } from '../../services/api/apiError';
import { formatWait } from './formatWait';

interface FormError {
  key: keyof typeof en.signIn.errors;
  retryAfterS?: number;
}

const errorKeys: Partial<Record<ApiErrorCode, FormError['key']>> = {
  code_attempts_exceeded: 'attemptsExceeded',
  code_expired: 'codeExpired',
  code_incorrect: 'codeIncorrect',
  email_rejected: 'emailRejected',
  invalid_request: 'invalidEmail',
  network_error: 'network',
  rate_limited: 'rateLimited',
};

/** Tracks a sign-in request, and turns its failure into a message. */
export function useSubmission() {
  const { t } = useTranslation();
  const { reportError } = useServices();
  const [isBusy, setIsBusy] = useState(false);
  const [formError, setFormError] = useState<FormError | null>(null);

  function handleError(error: unknown) {
    const key = error instanceof ApiError && errorKeys[error.code];
    if (key) {
      setFormError({ key, retryAfterS: error.retryAfterS });
    } else {
      reportError(error, 'signIn');
      setFormError({ key: 'unknown' });
    }
  }

  async function submitRequest(request: () => Promise<void>) {
    if (isBusy) {
      return;
    }
    setIsBusy(true);
    setFormError(null);
    await request().catch(handleError);
    setIsBusy(false);
  }

  const errorMessage =
    formError &&
    t(`signIn.errors.${formError.key}`, {
      duration: formatWait(t, formError.retryAfterS ?? 1),
    });

  return { isBusy, formError, errorMessage, setFormError, submitRequest };
}
