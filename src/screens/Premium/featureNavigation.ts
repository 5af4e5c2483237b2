import {
  StackActions,
  useFocusEffect,
  useNavigation,
} from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppSelector } from '../../hooks/useStore';
import type { PremiumFeature } from '../../navigation/types';
import { selectIsPremium } from '../../store/account/accountSelectors';

/** Returns the navigation action that closes Premium and shows `feature`. */
export function createFeatureAction(feature: PremiumFeature) {
  return feature === 'filters'
    ? StackActions.popTo('Filters')
    : StackActions.popTo('Tabs', { screen: 'History' });
}

/** Returns to the locked `feature` that opened Premium, once it is unlocked. */
export function useReturnToFeature(feature: PremiumFeature | undefined): void {
  const navigation = useNavigation();
  const isPremium = useAppSelector(selectIsPremium);

  useFocusEffect(
    useCallback(() => {
      if (feature && isPremium) {
        navigation.dispatch(createFeatureAction(feature));
      }
    }, [feature, isPremium, navigation]),
  );
}
