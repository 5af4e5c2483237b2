import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useExternalAction } from '../../hooks/useExternalAction';
import { useAppDispatch } from '../../hooks/useStore';
import type { LocationAccess } from '../../services/types';
import {
  checkLocationAccess,
  requestLocationAccess,
} from '../../store/device/locationThunks';
import { Button } from '../Button';
import { StateView } from '../StateView';

const accessIllustrations = {
  undetermined: 'pin',
  denied: 'pin',
  approximate: 'target',
  servicesOff: 'satellite',
} as const;

interface LocationBlockedViewProps {
  access: Exclude<LocationAccess, 'granted'>;
  /** The screen's own button, shown below the remedies. */
  children: ReactNode;
}

export function LocationBlockedView({
  access,
  children,
}: LocationBlockedViewProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runExternalAction = useExternalAction();
  const title = t(`location.${access}.title`);
  const canPrompt = access === 'undetermined';
  useAnnouncement(title);

  return (
    <StateView
      illustration={accessIllustrations[access]}
      title={title}
      message={t(`location.${access}.message`)}
    >
      {canPrompt && (
        <Button
          label={t('location.allow')}
          onPress={() => void dispatch(requestLocationAccess())}
        />
      )}
      <Button
        variant={canPrompt ? 'secondary' : 'primary'}
        label={t('location.openSettings')}
        onPress={() =>
          runExternalAction(({ permissions }) =>
            permissions.openSettings(access),
          )
        }
      />
      {/* Android's quick settings turn location on without the app leaving the foreground. */}
      {access === 'servicesOff' && (
        <Button
          variant="secondary"
          label={t('location.checkAgain')}
          onPress={() => void dispatch(checkLocationAccess())}
        />
      )}
      {children}
    </StateView>
  );
}
