import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Card } from '../../components/layout/Card';
import { AppText } from '../../components/text/AppText';
import { useTheme } from '../../theme/ThemeProvider';

/** A blank page that stands in for the preview while the records are read and laid out. */
export function ReportProgress() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Card
      accessible
      role="progressbar"
      aria-label={t('reportPreview.preparing')}
      style={styles.page}
    >
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <AppText isSecondary isCentered>
        {t('reportPreview.preparing')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center' },
});
