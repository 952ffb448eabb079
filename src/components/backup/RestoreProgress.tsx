import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { defineStyles } from '../../theme/defineStyles';
import { ANIMATION_DURATION_MS, RADII, SIZES, SPACING } from '../../theme/metrics';
import { AppText } from '../text/AppText';

/** `fraction` runs from 0 to 1. */
export function RestoreProgress({ fraction }: { fraction: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = Math.floor(fraction * 100);
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`, { duration: ANIMATION_DURATION_MS }),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('restore.progress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <View style={styles.labels}>
        <AppText variant="bodyStrong" style={styles.title}>
          {t('restore.progress')}
        </AppText>
        <AppText variant="bodyStrong" isSecondary isTabular>
          {t('common.percent', { percent })}
        </AppText>
      </View>
      <View style={styles.track}>
        <Animated.View style={[styles.fill, widthStyle]} />
      </View>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  container: { minHeight: SIZES.control, justifyContent: 'center', gap: SPACING.tight },
  labels: { flexDirection: 'row', gap: SPACING.tight },
  title: { flex: 1 },
  track: { height: 8, borderRadius: RADII.pill, backgroundColor: colors.field },
  fill: { height: 8, borderRadius: RADII.pill, backgroundColor: colors.accent },
}));
