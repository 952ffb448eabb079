import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS, RADII } from '../../theme/metrics';
import { BRAND_COLORS } from '../../theme/palettes';

/** A bar on the hero card. A `fraction` above 1, from work on off days, fills it. */
export function ProgressBar({ fraction }: { fraction: number }) {
  const percent = useDerivedValue(() =>
    withTiming(Math.min(fraction, 1) * 100, { duration: ANIMATION_DURATION_MS }),
  );
  const widthStyle = useAnimatedStyle(() => ({ width: `${percent.get()}%` }));

  return (
    <View style={styles.track}>
      <Animated.View style={[styles.fill, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    marginVertical: 6,
    borderRadius: RADII.pill,
    backgroundColor: BRAND_COLORS.onDarkOverlay,
    overflow: 'hidden',
  },
  fill: { height: 8, borderRadius: RADII.pill, backgroundColor: BRAND_COLORS.accent },
});
