import { Screen } from '../../components/Screen';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsPremium } from '../../store/account/accountSelectors';
import { FilterControls } from './FilterControls';
import { LockedFilters } from './LockedFilters';

export function FiltersScreen() {
  const isPremium = useAppSelector(selectIsPremium);

  return (
    <Screen edges={['bottom']}>
      {isPremium ? <FilterControls /> : <LockedFilters />}
    </Screen>
  );
}
