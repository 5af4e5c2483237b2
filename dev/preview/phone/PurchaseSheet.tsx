import {
  DISPLAY_PRICE,
  type PurchaseOutcome,
} from '../../fakes/simulatedStoreBilling';
import { SystemDialog } from './SystemDialog';

export function PurchaseSheet({
  onClose,
}: {
  onClose: (outcome: PurchaseOutcome) => void;
}) {
  return (
    <SystemDialog
      role="dialog"
      title="Simulated store"
      onDismiss={() => onClose('canceled')}
    >
      <div className="sheet-group">
        <div className="sheet-row">
          <img
            className="app-icon"
            src="/icon.svg"
            alt=""
            width={48}
            height={48}
          />
          <span>
            <strong>Lunchward Premium</strong>
            <small>Renews monthly until canceled</small>
          </span>
        </div>
        <div className="sheet-row">
          <span>Price</span>
          <strong>{DISPLAY_PRICE} a month</strong>
        </div>
      </div>
      <small>
        Nothing is charged. “Ask to Buy” leaves the purchase pending until you
        approve it in the simulator.
      </small>
      <button className="preferred" onClick={() => onClose('purchased')}>
        Subscribe
      </button>
      <div className="sheet-actions">
        <button onClick={() => onClose('pending')}>Ask to Buy</button>
        <button onClick={() => onClose('canceled')}>Cancel</button>
      </div>
    </SystemDialog>
  );
}
