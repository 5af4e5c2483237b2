import { StyleSheet } from 'react-native';
import { useServices } from '../../hooks/useServices';
import type { IconName } from '../../theme/icons';
import { radii } from '../../theme/tokens';
import { AppText } from '../AppText';
import { FoodOrbit } from '../FoodOrbit';
import { GradientDisc } from '../GradientDisc';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const MIN_DIAMETER_FOR_HEADING = 176;

interface OrbitButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isBusy?: boolean;
}

export function OrbitButton({
  icon,
  label,
  onPress,
  isBusy = false,
}: OrbitButtonProps) {
  const { useFontScale } = useServices();
  const fontScale = useFontScale();

  return (
    <FoodOrbit
      isSpinning={isBusy}
      renderCenter={diameter => (
        <Touchable
          onPress={onPress}
          disabled={isBusy}
          aria-busy={isBusy}
          style={styles.button}
        >
          <GradientDisc diameter={diameter}>
            <Icon name={icon} color="onAccent" size={diameter * 0.26} />
            <AppText
              variant={
                diameter / fontScale < MIN_DIAMETER_FOR_HEADING
                  ? 'bodyStrong'
                  : 'heading'
              }
              color="onAccent"
              isCentered
              maxFontSizeMultiplier={2}
            >
              {label}
            </AppText>
          </GradientDisc>
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.pill },
});
