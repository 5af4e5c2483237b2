import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PremiumFeature } from '../navigation/types';
import { spacing } from '../theme/tokens';
import { Button } from './Button';
import { StateView } from './StateView';

interface LockedViewProps {
  feature: PremiumFeature;
  title: string;
  message: string;
  /** A preview of what Premium unlocks. */
  children: ReactNode;
}

export function LockedView({
  feature,
  title,
  message,
  children,
}: LockedViewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <StateView
      illustration="lock"
      title={title}
      message={message}
      preview={children && <View style={styles.preview}>{children}</View>}
    >
      <Button
        label={t('common.unlock')}
        onPress={() => navigation.navigate('Premium', { feature })}
      />
    </StateView>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.md, marginTop: spacing.md },
});
