import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useAppDispatch } from '../../hooks/useStore';
import { filtersReset } from '../../store/filtersSlice';

export function ResetButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  return (
    <Button
      variant="link"
      label={t('filters.reset')}
      onPress={() => dispatch(filtersReset())}
    />
  );
}
