import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FoodOrbit } from '../../components/FoodOrbit';
import { GradientDisc } from '../../components/GradientDisc';
import { Icon } from '../../components/Icon';
import { InfoRow } from '../../components/InfoRow';
import { Screen } from '../../components/Screen';
import { getDefaultUnits } from '../../domain/settings';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../hooks/useStore';
import { requestLocationAccess } from '../../store/device/locationThunks';
import { settingsChanged } from '../../store/settingsSlice';
import { spacing } from '../../theme/tokens';

export function OnboardingScreen() {
  const { t } = useTranslation();
  const { locale } = useServices();
  const dispatch = useAppDispatch();
  const isCompact = useIsCompact();

  // After a refusal, Home shows the blocked state.
  async function completeOnboarding() {
    await dispatch(requestLocationAccess());
    dispatch(
      settingsChanged({
        onboardingDone: true,
        units: getDefaultUnits(locale.countryCode),
      }),
    );
  }

  return (
    <Screen edges={['top', 'bottom']}>
      <FoodOrbit
        renderCenter={diameter => (
          <GradientDisc diameter={diameter}>
            <Icon name="pin" color="onAccent" size={diameter * 0.36} />
          </GradientDisc>
        )}
      />
      <View>
        <AppText
          role="heading"
          variant={isCompact ? 'heading' : 'title'}
          style={styles.title}
        >
          {t('onboarding.title')}
        </AppText>
        <InfoRow
          icon="dice"
          title={t('onboarding.pickTitle')}
          detail={t('onboarding.pickDetail')}
        />
        <InfoRow
          icon="arrow"
          title={t('onboarding.followTitle')}
          detail={t('onboarding.followDetail')}
        />
      </View>
      <Button
        label={t('location.allow')}
        onPress={() => void completeOnboarding()}
      />
      <AppText
        variant="detail"
        color="textSecondary"
        isCentered
        style={styles.note}
      >
        {t('onboarding.locationUse')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: spacing.sm },
  note: { maxWidth: 288, alignSelf: 'center' },
});
