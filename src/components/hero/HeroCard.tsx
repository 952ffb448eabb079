import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../theme/metrics';
import { BRAND_COLORS } from '../../theme/palettes';
import { CornerGlow } from '../graphics/CornerGlow';
import { AppText } from '../text/AppText';
import { EstimateBadge } from './EstimateBadge';

interface HeroCardProps extends PropsWithChildren {
  caption: string;
  hasEstimateBadge?: boolean;
}

/** The dark card that carries a screen's main figure. */
export function HeroCard({ caption, hasEstimateBadge, children }: HeroCardProps) {
  return (
    <LinearGradient colors={BRAND_COLORS.heroGradient} style={styles.card}>
      <CornerGlow color={BRAND_COLORS.heroGlow} opacity={0.5} width="70%" height="130%" />
      <View style={styles.content}>
        <View style={styles.captionRow}>
          <AppText variant="caption" color={BRAND_COLORS.onDarkSecondary} style={styles.caption}>
            {caption}
          </AppText>
          {hasEstimateBadge && <EstimateBadge />}
        </View>
        {children}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, overflow: 'hidden' },
  content: { gap: 4, padding: SPACING.gutter },
  captionRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tight },
  caption: { flex: 1 },
});
