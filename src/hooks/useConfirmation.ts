import { useTranslation } from 'react-i18next';
import type { en } from '../i18n/locales/en';
import { useServices } from './useServices';

/** Returns a press handler that shows the named dialog and calls `onConfirm` if the user confirms. */
export function useConfirmation(
  dialog: keyof typeof en.dialogs,
  onConfirm: () => void,
): () => void {
  const { dialogs } = useServices();
  const { t } = useTranslation();

  return () => {
    void dialogs
      .confirmAction(t(`dialogs.${dialog}`, { returnObjects: true }))
      .then(isConfirmed => isConfirmed && onConfirm());
  };
}
