import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import type { en } from '../../i18n/locales/en';
import { ApiError, type ApiErrorCode } from '../../services/api/apiError';

const errorKeys: Partial<Record<ApiErrorCode, keyof typeof en.signIn.errors>> =
  {
    code_attempts_exceeded: 'attemptsExceeded',
    code_expired: 'codeExpired',
    code_incorrect: 'codeIncorrect',
    invalid_request: 'invalidEmail',
    network_error: 'network',
    rate_limited: 'rateLimited',
  };

/** Tracks a sign-in request, and turns its failure into a message. */
export function useSubmission() {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function describeError(error: unknown): string {
    if (!(error instanceof ApiError)) {
      return t('signIn.errors.unknown');
    }
    return t(`signIn.errors.${errorKeys[error.code] ?? 'unknown'}`, {
      duration: formatDuration(error.retryAfterS ?? 0),
    });
  }

  async function submitRequest(request: () => Promise<void>) {
    if (isBusy) {
      return;
    }
    setIsBusy(true);
    setErrorMessage(null);
    try {
      await request();
    } catch (error) {
      setErrorMessage(describeError(error));
    }
    setIsBusy(false);
  }

  return { isBusy, errorMessage, setErrorMessage, submitRequest };
}
