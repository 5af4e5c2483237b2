import './phone.css';
import './systemUi.css';
import { useEffect, type PropsWithChildren } from 'react';
import type { Language } from '../../../src/domain/language';
import { useObservable } from '../observable';
import type { Simulator } from '../simulator/simulator';
import { StatusBar } from './StatusBar';
import { SystemNotice } from './SystemNotice';

interface PhoneProps {
  simulator: Simulator;
  language: Language;
}

export function Phone({
  simulator,
  language,
  children,
}: PropsWithChildren<PhoneProps>) {
  const { appearance, dialogs, notice } = useObservable(simulator.systemUi);
  const { fontScale, isOffline } = useObservable(simulator.settings);
  const hasDialog = dialogs.length > 0;

  // Set on the body, since the app's modals render outside this component.
  useEffect(() => {
    document.body.style.setProperty('--font-scale', String(fontScale));
  }, [fontScale]);

  return (
    <main className="phone">
      <div
        className="phone-screen"
        data-testid="phone"
        data-appearance={appearance}
      >
        <div
          className="phone-app fill-parent"
          lang={language}
          inert={hasDialog}
          aria-hidden={hasDialog}
        >
          {children}
        </div>
        <StatusBar isOffline={isOffline} />
        {dialogs[0]}
        {notice && <SystemNotice {...notice} />}
        <div className="home-bar" />
      </div>
    </main>
  );
}
