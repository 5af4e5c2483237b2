import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Illustration } from '../../components/Illustration';
import { useIsCompact } from '../../hooks/useIsCompact';
import type { IllustrationName } from '../../theme/illustrations';
import { spacing } from '../../theme/tokens';

interface FormIntroProps {
  illustration: IllustrationName;
  title: string;
  message: string;
}

export function FormIntro({ illustration, title, message }: FormIntroProps) {
  // On a small screen, the field must fit above the keyboard.
  const isCompact = useIsCompact();

  return (
    <View style={styles.intro}>
      {!isCompact && <Illustration name={illustration} size={64} />}
      <AppText role="heading" variant={isCompact ? 'heading' : 'title'}>
        {title}
      </AppText>
      <AppText color="textSecondary">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.sm },
});
