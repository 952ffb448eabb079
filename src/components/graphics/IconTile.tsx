import type { Icon } from 'iconsax-react-nativejs';
import { StyleSheet, View } from 'react-native';
import { RADII, SIZES } from '../../theme/metrics';
import type { Tone, ToneColors } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';

export interface IconTileProps {
  icon: Icon;
  tone?: Tone | ToneColors;
  size?: number;
}

export function IconTile({
  icon: TileIcon,
  tone = 'accent',
  size = SIZES.iconTile,
}: IconTileProps) {
  const { colors } = useTheme();
  const { foreground, tint } = typeof tone === 'string' ? colors.tones[tone] : tone;
  const borderRadius = (size * RADII.tile) / SIZES.iconTile;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor: tint }]}>
      <TileIcon variant="Bold" size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
