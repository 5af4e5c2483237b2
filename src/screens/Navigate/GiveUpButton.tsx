import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useAppDispatch } from '../../hooks/useStore';
import { abandonDraw } from '../../store/draw/drawThunks';

export function GiveUpButton({
  variant = 'destructiveLink',
  style,
}: Pick<ComponentProps<typeof Button>, 'variant' | 'style'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirmGiveUp = useConfirmation('giveUp', () =>
    dispatch(abandonDraw()),
  );

  return (
    <Button
      variant={variant}
      style={style}
      label={t('navigate.giveUp')}
      onPress={confirmGiveUp}
    />
  );
}
