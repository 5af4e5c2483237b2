import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useAppDispatch } from '../../hooks/useStore';
import { filtersReset } from '../../store/filtersSlice';

export function ResetButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isLargeText = useIsLargeText();
  const buttonProps = {
    label: t('filters.reset'),
    onPress: () => dispatch(filtersReset()),
  };

  // Large text would collide with the header's title.
  return isLargeText ? (
    <IconButton
      {...buttonProps}
      icon="reset"
      color="linkText"
      fill="background"
    />
  ) : (
    <Button {...buttonProps} variant="link" />
  );
}
