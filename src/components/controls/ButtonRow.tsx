import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';

interface ButtonRowProps {
  secondary?: ReactNode;
  primary: ReactNode;
}

/** The primary button takes most of the spare width. Long labels stack the two. */
export function ButtonRow({ secondary, primary }: ButtonRowProps) {
  return (
    <View style={styles.row}>
      {secondary && <View style={styles.secondary}>{secondary}</View>}
      <View style={styles.primary}>{primary}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.gap, rowGap: SPACING.tight },
  secondary: { flexGrow: 1, maxWidth: '100%' },
  primary: { flexGrow: 6, maxWidth: '100%' },
});
