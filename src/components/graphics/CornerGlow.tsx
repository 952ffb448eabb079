import { memo, useId } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';

interface CornerGlowProps {
  color: string;
  opacity: number;
  width: DimensionValue;
  height: DimensionValue;
}

/** A radial glow that fades out from the top end corner of its parent. */
export const CornerGlow = memo(function CornerGlow({
  color,
  opacity,
  width,
  height,
}: CornerGlowProps) {
  const gradientId = useId();
  const centerX = useTheme().isRtl ? 10 : 90;
  return (
    <View style={[styles.layer, { width, height }]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId} cx={centerX} cy={6} r={90} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={color} stopOpacity={opacity} />
            <Stop offset={0.5} stopColor={color} stopOpacity={opacity * 0.35} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, end: 0, pointerEvents: 'none' },
});
