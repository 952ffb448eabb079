import InfoCircle from 'iconsax-react-nativejs/dist/esm/InfoCircle';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHasMinWidth } from '../../hooks/useHasMinWidth';
import { RADII } from '../../theme/metrics';
import { BRAND_COLORS } from '../../theme/palettes';
import { AppText } from '../text/AppText';

export function EstimateBadge() {
  const { t } = useTranslation();
  const isWide = useHasMinWidth('wide');
  return (
    <View style={styles.badge}>
      {isWide && <InfoCircle size={14} color={BRAND_COLORS.onDark} />}
      <AppText variant={isWide ? 'captionStrong' : 'label'} color={BRAND_COLORS.onDark}>
        {t('disclaimers.estimateLabel')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADII.pill,
    backgroundColor: BRAND_COLORS.onDarkOverlay,
  },
});
