import { View } from 'react-native';
import { RECORD_LIST_NAMES, type RecordCounts } from '../../domain/backup/recordCounts';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { AppRecords } from '../../models/AppRecords';
import { defineStyles } from '../../theme/defineStyles';
import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText, type AppTextProps } from '../text/AppText';
import { FittedText } from '../text/FittedText';

interface RecordCountTableProps {
  storedCounts: RecordCounts;
  newRecords: AppRecords;
  newColumnTitle: string;
}

function CountCell(textProps: AppTextProps) {
  return (
    <View style={useStyles().countCell}>
      <FittedText isCentered isTabular {...textProps} />
    </View>
  );
}

/** What is on the phone beside what will replace it. A list that is empty in both is left out. */
export function RecordCountTable({
  storedCounts,
  newRecords,
  newColumnTitle,
}: RecordCountTableProps) {
  const { t, formatNumber } = useLocalization();
  const { colors } = useTheme();
  const styles = useStyles();
  const storedColumnTitle = t('restore.storedColumn');
  const rows = RECORD_LIST_NAMES.map((name) => ({
    title: t(`restore.sections.${name}`),
    storedCount: storedCounts[name],
    newCount: newRecords[name].length,
  })).filter(({ storedCount, newCount }) => storedCount + newCount > 0);

  if (rows.length === 0) return null;
  return (
    <View style={styles.table}>
      <View aria-hidden style={[styles.row, styles.header]}>
        <CountCell variant="captionStrong" isSecondary>
          {storedColumnTitle}
        </CountCell>
        <CountCell variant="captionStrong">{newColumnTitle}</CountCell>
      </View>
      {rows.map(({ title, storedCount, newCount }) => (
        <View
          key={title}
          accessible
          aria-label={[title, storedColumnTitle, storedCount, newColumnTitle, newCount].join(', ')}
          style={styles.row}
        >
          <AppText variant="caption" style={styles.title}>
            {title}
          </AppText>
          <CountCell isSecondary>{formatNumber(storedCount)}</CountCell>
          <CountCell
            variant="bodyStrong"
            color={newCount < storedCount ? colors.tones.danger.foreground : colors.text}
          >
            {formatNumber(newCount)}
          </CountCell>
        </View>
      ))}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  table: {
    gap: 10,
    paddingVertical: 14,
    paddingStart: 14,
    paddingEnd: SPACING.tight,
    borderRadius: RADII.control,
    backgroundColor: colors.field,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  header: { justifyContent: 'flex-end' },
  title: { flex: 1 },
  countCell: { width: '25%' },
}));
