import type { Icon } from 'iconsax-react-nativejs';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasMinWidth } from '../../hooks/useHasMinWidth';
import { RADII, SPACING } from '../../theme/metrics';
import type { Tone } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';
import { IconTile } from '../graphics/IconTile';
import { AppText } from '../text/AppText';

interface EmptyStateProps extends PropsWithChildren {
  icon: Icon;
  tone?: Tone;
  title: string;
  message: string;
}

/** Fills a screen that has nothing to show. `children` are the buttons for what to do next. */
export function EmptyState({ icon, tone = 'accent', title, message, children }: EmptyStateProps) {
  const { colors } = useTheme();
  const tileSize = useHasMinWidth('regular') ? 88 : 60;
  const { foreground } = colors.tones[tone];
  // A tone's tint is too faint on the screen's background, so the artwork mixes its own.
  const hue = tone === 'accent' ? colors.accent : foreground;

  return (
    <View style={styles.container}>
      <View style={[styles.ring, { padding: tileSize / 4, borderColor: `${hue}73` }]}>
        <IconTile icon={icon} tone={{ foreground, tint: `${hue}33` }} size={tileSize} />
      </View>
      <AppText role="heading" variant="subtitle" isCentered>
        {title}
      </AppText>
      <AppText isSecondary isCentered style={styles.message}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.tight,
    padding: SPACING.gutter,
  },
  ring: {
    marginBottom: SPACING.gap,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderStyle: 'dashed',
    transform: [{ rotate: '-6deg' }],
  },
  message: { maxWidth: 280 },
  actions: { minWidth: 224, maxWidth: '100%', gap: 4, marginTop: SPACING.card },
});
