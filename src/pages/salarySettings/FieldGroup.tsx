import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';

/** The fields that a switch row reveals below itself. */
export function FieldGroup({ children }: PropsWithChildren) {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { gap: SPACING.card, paddingTop: 4, paddingBottom: 14 },
});
