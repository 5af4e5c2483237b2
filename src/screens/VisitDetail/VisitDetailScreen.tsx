import { useTranslation } from 'react-i18next';
import { PlaceActions } from '../../components/place/PlaceActions';
import { PlaceLayout } from '../../components/place/PlaceLayout';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { RootScreenProps } from '../../navigation/types';
import { selectVisitById } from '../../store/visits/visitsSelectors';
import { deleteVisit } from '../../store/visits/visitsThunks';

export function VisitDetailScreen({
  navigation,
  route,
}: RootScreenProps<'VisitDetail'>) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const dispatch = useAppDispatch();
  const { visitId } = route.params;
  const visit = useAppSelector(state => selectVisitById(state, visitId));
  if (!visit) {
    return null;
  }

  function deleteAndGoBack() {
    navigation.goBack();
    dispatch(deleteVisit(visitId));
  }

  return (
    <PlaceLayout
      visit={visit}
      summaryPrefix={formatDate(visit.arrivedAt)}
      footer={
        <PlaceActions
          place={visit.place}
          action={{
            variant: 'destructive',
            label: t('common.delete'),
            onPress: deleteAndGoBack,
          }}
        />
      }
    />
  );
}
