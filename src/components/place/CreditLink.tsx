import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useExternalAction } from '../../hooks/useExternalAction';
import { Touchable } from '../Touchable';

interface CreditLinkProps {
  url: string | undefined;
  /** For a link without text. */
  label?: string;
  children: ReactNode;
}

/** Makes a credit a link to its author, if the author has a page. */
export function CreditLink({ url, label, children }: CreditLinkProps) {
  const runExternalAction = useExternalAction();

  return url ? (
    <Touchable
      role="link"
      aria-label={label}
      onPress={() => runExternalAction(({ links }) => links.openUrl(url))}
      style={styles.credit}
    >
      {children}
    </Touchable>
  ) : (
    <View style={styles.credit}>{children}</View>
  );
}

const styles = StyleSheet.create({
  credit: { flexShrink: 1, justifyContent: 'center' },
});
