import { View, type ViewProps } from 'react-native';
import { defineStyles } from '../../theme/defineStyles';
import { RADII, SPACING } from '../../theme/metrics';

export function Card({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = defineStyles((colors) => ({
  card: {
    gap: SPACING.gap,
    padding: SPACING.card,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
}));
