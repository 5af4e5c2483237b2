import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { BillingOperation } from '../store/account/billingSlice';

export type PremiumFeature = 'filters' | 'history';

export type TabParamList = {
  Home: undefined;
  Navigate: undefined;
  History: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Pocket: undefined;
  Reveal: undefined;
  VisitDetail: { visitId: string };
  PhotoViewer: { visitId: string; index: number };
  Filters: undefined;
  /** `feature` is the locked feature that the user came from. */
  Premium: { feature: PremiumFeature } | undefined;
  SignIn: { nextOperation: BillingOperation };
  BlockedPlaces: undefined;
  About: undefined;
  Licenses: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;
