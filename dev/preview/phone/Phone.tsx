import './phone.css';
import './systemUi.css';
import {
  useRef,
  type CSSProperties,
  type MouseEvent,
  type PropsWithChildren,
} from 'react';
import type { Language } from '../../../src/domain/language';
import { useObservable } from '../observable';
import type { Simulator } from '../simulator/simulator';
import { StatusBar } from './StatusBar';
import { SystemNotice } from './SystemNotice';

const MAX_CLICK_MOVEMENT_PX = 16;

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
  const pointerDownX = useRef(0);

  // A mouse drag ends with a click, whereas a swipe on a phone presses nothing.
  function suppressClickAfterDrag(event: MouseEvent) {
    const isPointerClick = event.detail > 0;
    const dragPx = Math.abs(event.clientX - pointerDownX.current);
    if (isPointerClick && dragPx > MAX_CLICK_MOVEMENT_PX) {
      event.stopPropagation();
    }
  }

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
          style={{ '--font-scale': fontScale } as CSSProperties}
          onPointerDownCapture={event => (pointerDownX.current = event.clientX)}
          onClickCapture={suppressClickAfterDrag}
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
