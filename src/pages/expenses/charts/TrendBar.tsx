import { useEffect } from 'react';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';
import { ANIMATION_DURATION_MS } from '../../../theme/metrics';
import { MAX_BAR_HEIGHT } from './chartGeometry';

const AnimatedRect = Animated.createAnimatedComponent(Rect);
const BAR_WIDTH = 14;
const MAX_CORNER_RADIUS = 5;

export function TrendBar({ height, color }: { height: number; color: string }) {
  const animatedHeight = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({
    y: MAX_BAR_HEIGHT - animatedHeight.get(),
    height: animatedHeight.get(),
  }));

  useEffect(() => {
    animatedHeight.set(withTiming(height, { duration: ANIMATION_DURATION_MS }));
  }, [animatedHeight, height]);

  return (
    <Svg width={BAR_WIDTH} height={MAX_BAR_HEIGHT}>
      <AnimatedRect
        animatedProps={animatedProps}
        width={BAR_WIDTH}
        rx={Math.min(MAX_CORNER_RADIUS, height / 2)}
        fill={color}
      />
    </Svg>
  );
}
