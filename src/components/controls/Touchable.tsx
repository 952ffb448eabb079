import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '../../theme/metrics';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  /** What a screen reader says. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.97;
const SPRING = { duration: ANIMATION_DURATION_MS };

/** The base of every control: a role, a label and press feedback. */
export function Touchable({ label, role = 'button', style, ...pressableProps }: TouchableProps) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <AnimatedPressable
      {...pressableProps}
      role={role}
      aria-label={label}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING))}
      onPressOut={() => scale.set(withSpring(1, SPRING))}
      style={[style, pressableProps.disabled && styles.disabled, scaleStyle]}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.4 },
});
