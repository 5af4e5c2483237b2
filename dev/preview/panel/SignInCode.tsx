import { faCopy } from '@fortawesome/free-solid-svg-icons/faCopy';
import { useEffect } from 'react';
import { Icon } from '../Icon';
import { useObservable } from '../observable';
import type { Simulator } from '../simulator/simulator';

export function SignInCode({ simulator }: { simulator: Simulator }) {
  const { inbox, logError, logEvent, refreshInbox } = simulator;
  const { mail } = useObservable(inbox);

  useEffect(refreshInbox, [refreshInbox]);

  async function copyCode(code: string) {
    await navigator.clipboard.writeText(code);
    logEvent('Clipboard', 'Code copied');
  }

  return (
    <div className="sign-in-code">
      <span>
        Emailed code
        <small>{mail?.email ?? 'No mail yet'}</small>
      </span>
      <output aria-label="Emailed code">{mail?.code}</output>
      {mail && (
        <button
          aria-label="Copy code"
          onClick={() => void copyCode(mail.code).catch(logError)}
        >
          <Icon icon={faCopy} />
        </button>
      )}
    </div>
  );
}
