import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useExternalAction } from '../../hooks/useExternalAction';

export function UpdatePaymentButton() {
  const { t } = useTranslation();
  const runExternalAction = useExternalAction();

  return (
    <Button
      label={t('premium.updatePayment')}
      onPress={() => runExternalAction(({ billing }) => billing.manage())}
    />
  );
}
