import type { PropsWithChildren } from 'react';

interface SystemDialogProps {
  /** An 'alertdialog' is centered; a 'dialog' is a bottom sheet. */
  role: 'alertdialog' | 'dialog';
  title: string;
  /** Called on Escape. */
  onDismiss?: () => void;
}

function focusElement(element: HTMLElement | null) {
  element?.focus({ preventScroll: true });
}

/** Covers only the phone's screen, so that the simulator panel stays operable. */
export function SystemDialog({
  role,
  title,
  onDismiss,
  children,
}: PropsWithChildren<SystemDialogProps>) {
  return (
    <div className="system-backdrop fill-parent">
      <div
        ref={focusElement}
        className={role === 'dialog' ? 'system-sheet' : 'system-alert'}
        role={role}
        aria-label={title}
        tabIndex={-1}
        onKeyDown={event => {
          if (event.key === 'Escape') {
            event.preventDefault();
            onDismiss?.();
          }
        }}
      >
        <h2>{title}</h2>
        {children}
      </div>
    </div>
  );
}
