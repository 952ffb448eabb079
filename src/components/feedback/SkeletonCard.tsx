import { View } from 'react-native';
import { defineStyles } from '../../theme/defineStyles';
import { RADII, SIZES, SPACING } from '../../theme/metrics';
import { Card } from '../layout/Card';

export function SkeletonCard({ rowCount }: { rowCount: number }) {
  const styles = useStyles();
  return (
    <Card>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.title} />
          <View style={styles.subtitle} />
        </View>
      ))}
    </Card>
  );
}

const useStyles = defineStyles((colors) => ({
  row: { height: SIZES.touchTarget, justifyContent: 'center', gap: SPACING.tight },
  title: { width: '45%', height: 14, borderRadius: RADII.pill, backgroundColor: colors.divider },
  subtitle: { width: '75%', height: 10, borderRadius: RADII.pill, backgroundColor: colors.field },
}));
