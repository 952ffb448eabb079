import Warning2 from 'iconsax-react-nativejs/dist/esm/Warning2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/feedback/Notice';
import { DateField } from '../../components/fields/DateField';
import { findRangeError } from '../../domain/reports/reportRanges';
import type { DateRange } from '../../models/fieldSchemas';
import { SPACING } from '../../theme/metrics';
import { describeReportError } from './describeReportError';

interface RangeFieldsProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

export function RangeFields({ range, onChange }: RangeFieldsProps) {
  const { t } = useTranslation();
  // CSV has the widest limit, so its error applies to every report.
  const csvError = findRangeError(range, 'csv');
  const pdfError = findRangeError(range, 'pdf');

  return (
    <View style={styles.fields}>
      <DateField
        label={t('reports.from')}
        date={range.start}
        onChange={(start) => onChange({ ...range, start })}
      />
      <DateField
        label={t('reports.to')}
        date={range.end}
        hint={t('reports.rangeHint')}
        error={csvError ? describeReportError(csvError, t).message : undefined}
        onChange={(end) => onChange({ ...range, end })}
      />
      {pdfError && !csvError && (
        <Notice tone="warning" icon={Warning2} message={describeReportError(pdfError, t).message} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.gap, paddingHorizontal: 4, paddingTop: SPACING.tight, paddingBottom: 10 },
});
