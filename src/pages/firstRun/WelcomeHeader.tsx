import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Logo } from '../../components/graphics/Logo';
import { AppText } from '../../components/text/AppText';
import { SPACING } from '../../theme/metrics';

/** In a shorter window, the full header would push the disclaimers out of view. */
const MIN_FULL_HEADER_WINDOW_HEIGHT = 780;

export function WelcomeHeader() {
  const { t } = useTranslation();
  const isCompact = useWindowDimensions().height < MIN_FULL_HEADER_WINDOW_HEIGHT;

  return (
    <View style={styles.header}>
      <View style={isCompact ? styles.compactBrand : styles.brand}>
        <Logo size={isCompact ? 52 : 68} />
        <AppText role="heading" variant={isCompact ? 'subtitle' : 'display'} style={styles.title}>
          {t('welcome.title')}
        </AppText>
      </View>
      <AppText isSecondary>{t('welcome.message')}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 10, paddingHorizontal: 4, paddingBottom: SPACING.tight },
  brand: { gap: 24, paddingTop: 36 },
  compactBrand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingTop: SPACING.gutter,
  },
  title: { flexShrink: 1, maxWidth: 340 },
});
