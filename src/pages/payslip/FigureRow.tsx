import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FieldError } from '../../components/fields/FieldError';
import { InputBox } from '../../components/fields/InputBox';
import { AppText } from '../../components/text/AppText';
import { compareLine, type PayslipLine } from '../../domain/payslip/compareLine';
import type { SalaryBreakdown } from '../../domain/salary/SalaryBreakdown';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { SPACING } from '../../theme/metrics';
import { DifferenceBadge } from './DifferenceBadge';
import type { PayslipForm } from './usePayslipForm';

interface FigureRowProps {
  line: PayslipLine;
  form: PayslipForm;
  breakdown: SalaryBreakdown;
}

const LABEL_KEYS = {
  net: 'pay.net',
  payableDayCount: 'pay.payableDays',
  earnedBasic: 'salary.basic',
  otPay: 'pay.overtime',
  gross: 'pay.gross',
  pf: 'pay.pf',
  esic: 'pay.esic',
} as const;

const INPUT_WIDTHS = { regular: 116, wide: 152 };
const MAX_REGULAR_TEXT_LENGTH = 9;

export function FigureRow({ line, form, breakdown }: FigureRowProps) {
  const { t, currency, formatMoney, formatNumber } = useLocalization();
  const { fontScale } = useWindowDimensions();
  const binding = form.bindTextField(line);
  const value = form.parseLine(line);
  const comparison = typeof value === 'number' ? compareLine(line, value, breakdown) : null;
  const estimatedValue = comparison?.estimatedValue ?? breakdown[line];
  const isDayCount = line === 'payableDayCount';

  const label = t(LABEL_KEYS[line]);
  const hint = t('payslip.figures.estimate', {
    value: isDayCount
      ? formatNumber(estimatedValue)
      : formatMoney(estimatedValue, { decimals: 'auto' }),
  });
  const inputWidth =
    INPUT_WIDTHS[binding.value.length > MAX_REGULAR_TEXT_LENGTH ? 'wide' : 'regular'];

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={styles.description}>
          <View style={styles.titles}>
            <AppText variant="bodyStrong">{label}</AppText>
            <AppText variant="caption" isSecondary>
              {hint}
            </AppText>
          </View>
          {comparison && <DifferenceBadge comparison={comparison} isDayCount={isDayCount} />}
        </View>
        <View style={[styles.input, { width: inputWidth * fontScale }]}>
          <InputBox
            {...binding}
            isEndAligned
            label={label}
            hint={hint}
            placeholder={isDayCount ? t('salary.days.title') : currency}
            inputMode="decimal"
            onSubmitEditing={form.submit}
          />
        </View>
      </View>
      {binding.error !== undefined && <FieldError message={binding.error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6, paddingVertical: 10 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    gap: SPACING.tight,
  },
  description: {
    flexGrow: 1,
    flexBasis: 120,
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 4,
  },
  titles: { flexGrow: 1, maxWidth: '100%' },
  input: { maxWidth: '100%' },
});
