import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';

/** Replaces the navigator after a render error. The store keeps running. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();

  return (
    <Screen edges={['top', 'bottom']}>
      <StateView
        illustration="fryingPan"
        title={t('recovery.title')}
        message={t('recovery.message')}
      >
        <Button label={t('common.tryAgain')} onPress={resetErrorBoundary} />
      </StateView>
    </Screen>
  );
}
