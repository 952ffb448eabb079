import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { ProgressBar } from '../graphics/ProgressBar';
import { AppText } from '../text/AppText';

/** `fraction` runs from 0 to 1. */
export function RestoreProgress({ fraction }: { fraction: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const percent = Math.floor(fraction * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('restore.progress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <View style={styles.labels}>
        <AppText variant="bodyStrong" style={styles.title}>
          {t('restore.progress')}
        </AppText>
        <AppText variant="bodyStrong" isSecondary isTabular>
          {t('common.percent', { percent })}
        </AppText>
      </View>
      <ProgressBar fraction={fraction} trackColor={colors.field} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: SIZES.control, justifyContent: 'center', gap: SPACING.tight },
  labels: { flexDirection: 'row', gap: SPACING.tight },
  title: { flex: 1 },
});
