import InfoCircle from 'iconsax-react-nativejs/dist/esm/InfoCircle';
import { useTranslation } from 'react-i18next';
import { Touchable } from '../../components/controls/Touchable';
import { ForwardChevron } from '../../components/graphics/chevrons';
import { useOpenSheet } from '../../components/sheets/sheetContexts';
import { RichText } from '../../components/text/RichText';
import { defineStyles } from '../../theme/defineStyles';
import { RADII, SIZES, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { EstimateGuideSheet } from './EstimateGuideSheet';

export function EstimateBanner() {
  const { t } = useTranslation();
  const { foreground } = useTheme().colors.tones.accent;
  const styles = useStyles();
  const openSheet = useOpenSheet();

  return (
    <Touchable
      label={t('salary.bannerLabel')}
      onPress={() => openSheet(<EstimateGuideSheet />)}
      style={styles.banner}
    >
      <InfoCircle variant="Bold" size={18} color={foreground} />
      <RichText variant="caption" color={foreground} style={styles.text}>
        {t('salary.banner')}
      </RichText>
      <ForwardChevron size={16} color={foreground} />
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  banner: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tight,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.tight,
    borderRadius: RADII.control,
    backgroundColor: colors.tones.accent.tint,
  },
  text: { flex: 1 },
}));
