import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS, RADII } from '../../theme/metrics';
import { BRAND_COLORS } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';

interface ProgressBarProps {
  /** A value above 1 fills the bar. */
  fraction: number;
  trackColor: string;
}

export function ProgressBar({ fraction, trackColor }: ProgressBarProps) {
  const percent = useDerivedValue(() =>
    withTiming(Math.min(fraction, 1) * 100, { duration: ANIMATION_DURATION_MS }),
  );
  // The full-width fill slides out of the track, since animating a width needs a layout per frame.
  const startSign = useTheme().isRtl ? 1 : -1;
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${startSign * (100 - percent.get())}%` }],
  }));

  return (
    <View style={[styles.track, { backgroundColor: trackColor }]}>
      <Animated.View style={[styles.fill, offsetStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADII.pill, overflow: 'hidden' },
  fill: { height: 8, borderRadius: RADII.pill, backgroundColor: BRAND_COLORS.accent },
});
