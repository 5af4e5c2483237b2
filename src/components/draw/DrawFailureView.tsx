import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { DrawFailure, NoMatchFailure } from '../../store/draw/drawSlice';
import { StateView } from '../StateView';
import { RetryButtons } from './RetryButtons';

const failureIllustrations = {
  noFix: 'satellite',
  noShortWalk: 'map',
  offline: 'antenna',
  overloaded: 'barrier',
  service: 'barrier',
  slowFix: 'satellite',
  unexpected: 'fryingPan',
} as const;

export function DrawFailureView({
  reason,
}: Exclude<DrawFailure, NoMatchFailure>) {
  const { t } = useTranslation();
  const { title, message } = t(`drawFailure.${reason}`, {
    returnObjects: true,
  });
  useAnnouncement(title);

  return (
    <StateView
      illustration={failureIllustrations[reason]}
      title={title}
      message={message}
    >
      <RetryButtons isPrimary />
    </StateView>
  );
}
