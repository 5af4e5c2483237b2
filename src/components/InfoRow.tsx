import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useTheme } from '../hooks/useTheme';
import type { IconName } from '../theme/icons';
import { listRowStyle, radii, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TILE_SIZE = 40;

interface InfoRowProps extends AccessibilityProps {
  icon: IconName;
  title: string;
  detail?: string;
  onPress?: () => void;
  trailingIcon?: IconName;
  /** A control at the end of the row. */
  children?: ReactNode;
  isDestructive?: boolean;
}

export function InfoRow({
  icon,
  title,
  detail,
  onPress,
  trailingIcon,
  children,
  isDestructive = false,
  ...accessibilityProps
}: InfoRowProps) {
  const { colors } = useTheme();
  // Large text needs the tile's width, or long words break.
  const hasTile = !useIsLargeText();
  const tileColor = isDestructive
    ? colors.errorBackground
    : colors.accentBackground;

  const content = (
    <>
      {hasTile && (
        <View style={[styles.tile, { backgroundColor: tileColor }]}>
          <Icon name={icon} color={isDestructive ? 'error' : 'linkText'} />
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={isDestructive ? 'error' : 'text'}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="detail" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
      {children}
      {trailingIcon && (
        <Icon name={trailingIcon} color="textSecondary" size={14} />
      )}
    </>
  );

  return onPress ? (
    <Touchable {...accessibilityProps} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

export function RowDivider() {
  const backgroundColor = useTheme().colors.border;
  const marginLeft = useIsLargeText() ? 0 : TILE_SIZE + spacing.md;

  return <View style={[styles.divider, { backgroundColor, marginLeft }]} />;
}

const styles = StyleSheet.create({
  row: listRowStyle,
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
  },
  text: { flex: 1 },
  divider: {
    height: StyleSheet.hairlineWidth,
    marginVertical: 2,
  },
});
