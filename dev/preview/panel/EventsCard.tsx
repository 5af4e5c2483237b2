import { faListUl } from '@fortawesome/free-solid-svg-icons/faListUl';
import { format } from 'date-fns/format';
import { useObservable } from '../observable';
import type { Simulator } from '../simulator/simulator';
import { Card } from './Card';

export function EventsCard({ simulator }: { simulator: Simulator }) {
  const { events } = useObservable(simulator.eventLog);

  return (
    <Card title="Events" icon={faListUl}>
      <div className="event-log" role="log" aria-label="Events" tabIndex={0}>
        {events.length === 0 && 'Haptics, announcements and links appear here.'}
        {events.map(({ id, timestampMs, source, text }) => (
          <p key={id}>
            <time>{format(timestampMs, 'HH:mm:ss')}</time>
            <span>
              <strong>{source}</strong> {text}
            </span>
          </p>
        ))}
      </div>
    </Card>
  );
}
