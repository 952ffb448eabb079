import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FileActions } from '../../components/files/FileActions';
import { AppText } from '../../components/text/AppText';
import { FittedText } from '../../components/text/FittedText';
import { useServices } from '../../hooks/useServices';
import type { CachedFile } from '../../services/FileService';
import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

interface ReportViewerProps {
  html: string;
  /** Null while the file is being created. */
  file: CachedFile | null;
}

function FileProgress() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const message = t('reportPreview.creatingFile');
  return (
    <View accessible role="progressbar" aria-label={message} style={styles.progress}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <AppText variant="caption" isSecondary>
        {message}
      </AppText>
    </View>
  );
}

export function ReportViewer({ html, file }: ReportViewerProps) {
  const { t } = useTranslation();
  const { HtmlPreview } = useServices().pdfRenderer;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <>
      <View style={[styles.preview, { backgroundColor: colors.surface }]}>
        <HtmlPreview html={html} label={t('reportPreview.label')} />
      </View>
      <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.gap }]}>
        <View style={styles.status}>
          {file ? (
            <FittedText variant="caption" isSecondary isCentered>
              {file.name}
            </FittedText>
          ) : (
            <FileProgress />
          )}
        </View>
        <FileActions file={file} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  preview: {
    flex: 1,
    marginHorizontal: SPACING.gutter,
    overflow: 'hidden',
    borderRadius: RADII.card,
  },
  footer: { paddingHorizontal: SPACING.gutter },
  status: { minHeight: 36, justifyContent: 'center' },
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.tight,
  },
});
