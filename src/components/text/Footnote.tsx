import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { AppText } from './AppText';

/** Small text below a card, aligned with the card's content. */
export function Footnote({ children }: { children: string }) {
  return (
    <AppText variant="caption" isSecondary style={styles.footnote}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: SPACING.card },
});
