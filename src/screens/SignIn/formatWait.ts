import type { TFunction } from 'i18next';

/** Rounds up, so that a user who waits that long is not refused again. */
export function formatWait(t: TFunction, durationS: number): string {
  const minutes = Math.ceil(durationS / 60);
  if (durationS < 60) {
    return t('signIn.wait.seconds', { seconds: durationS });
  }
  return minutes <= 90
    ? t('signIn.wait.minutes', { minutes })
    : t('signIn.wait.hours', { hours: Math.ceil(minutes / 60) });
}
