import { SystemDialog } from './SystemDialog';

interface AlertButton {
  label: string;
  variant?: 'preferred' | 'destructive';
  onClick: () => void;
}

interface SystemAlertProps {
  title: string;
  message: string;
  buttons: AlertButton[];
  onDismiss?: () => void;
}

export function SystemAlert({
  title,
  message,
  buttons,
  onDismiss,
}: SystemAlertProps) {
  return (
    <SystemDialog role="alertdialog" title={title} onDismiss={onDismiss}>
      <p>{message}</p>
      {buttons.map(({ label, variant, onClick }) => (
        <button key={label} className={variant} onClick={onClick}>
          {label}
        </button>
      ))}
    </SystemDialog>
  );
}
