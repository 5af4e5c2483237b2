import type { DialogService } from '../../../src/services/types';
import { SystemAlert } from '../phone/SystemAlert';
import type { Simulator } from '../simulator/simulator';

export function createPreviewDialogs({ systemUi }: Simulator): DialogService {
  return {
    confirmAction: ({ title, message, confirmLabel, cancelLabel }) =>
      systemUi.showDialog<boolean>(close => (
        <SystemAlert
          title={title}
          message={message}
          buttons={[
            {
              label: confirmLabel,
              variant: 'destructive',
              onClick: () => close(true),
            },
            {
              label: cancelLabel,
              variant: 'preferred',
              onClick: () => close(false),
            },
          ]}
          onDismiss={() => close(false)}
        />
      )),
  };
}
