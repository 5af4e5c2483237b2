import { useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Card } from '../../components/Card';
import { InfoRow, RowDivider } from '../../components/InfoRow';
import type { User } from '../../domain/account/account';
import type { PlanStatus } from '../../domain/account/planStatus';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useExternalAction } from '../../hooks/useExternalAction';
import { useAppDispatch } from '../../hooks/useStore';
import { deleteAccount } from '../../store/account/deleteAccount';
import { signOut } from '../../store/account/sessionThunks';

interface AccountCardProps {
  user: User;
  status: PlanStatus;
}

export function AccountCard({ user, status }: AccountCardProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runExternalAction = useExternalAction();
  const [isDeleting, startDeletion] = useTransition();
  const confirmDeletion = useConfirmation('deleteAccount', () =>
    startDeletion(() => dispatch(deleteAccount())),
  );

  return (
    <Card>
      <InfoRow
        icon="user"
        title={user.email}
        detail={t(`premium.status.${status}`)}
      />
      <RowDivider />
      <InfoRow
        icon="crown"
        title={t('premium.manage')}
        trailingIcon="external"
        onPress={() => runExternalAction(({ billing }) => billing.manage())}
      />
      <RowDivider />
      <InfoRow
        icon="signOut"
        title={t('premium.signOut')}
        onPress={() => dispatch(signOut())}
      />
      <RowDivider />
      <InfoRow
        icon="trash"
        title={t('premium.deleteAccount')}
        isDestructive
        onPress={isDeleting ? undefined : confirmDeletion}
      >
        {isDeleting && <ActivityIndicator aria-hidden />}
      </InfoRow>
    </Card>
  );
}
