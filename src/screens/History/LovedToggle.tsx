import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme/tokens';

interface LovedToggleProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function LovedToggle({ isOn, onChange }: LovedToggleProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const backgroundColor = isOn ? colors.buttonBackground : colors.surface;

  return (
    <Touchable
      role="checkbox"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={[styles.toggle, { backgroundColor }]}
    >
      <Icon name="heart" color={isOn ? 'onAccent' : 'heart'} size={15} />
      <AppText variant="label" color={isOn ? 'onAccent' : 'text'}>
        {t('history.loved')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.sm,
  },
});
