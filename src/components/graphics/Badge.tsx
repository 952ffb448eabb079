import { StyleSheet, View } from 'react-native';
import { RADII } from '../../theme/metrics';
import type { Tone } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from '../text/AppText';

export function Badge({ text, tone }: { text: string; tone: Tone }) {
  const { foreground, tint } = useTheme().colors.tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: tint }]}>
      <AppText variant="captionStrong" color={foreground}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: 4, borderRadius: RADII.pill },
});
