import InfoCircle from 'iconsax-react-nativejs/dist/esm/InfoCircle';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/text/AppText';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

export function DisclaimerNote() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.note}>
      <InfoCircle size={20} color={colors.textSecondary} />
      <AppText variant="caption" isSecondary style={styles.text}>
        {t('disclaimers.notOfficial')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tight,
    marginTop: 4,
    paddingHorizontal: SPACING.gap,
  },
  text: { flex: 1 },
});
