import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../components/rows/ListRow';
import { useOpenSheet } from '../../components/sheets/sheetContexts';
import type { SalaryLine } from '../../domain/salary/SalaryBreakdown';
import type { SalaryInput } from '../../domain/salary/SalaryInput';
import { describeSalaryLine } from '../../i18n/describeSalaryLine';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { AdjustmentSheet } from './AdjustmentSheet';

export function getLineKey(line: SalaryLine): string {
  return 'id' in line ? `${line.type}-${line.id}` : line.type;
}

export function SalaryLineRow({ line, input }: { line: SalaryLine; input: SalaryInput }) {
  const localization = useLocalization();
  const { t, formatMoney } = localization;
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const { title, formula } = describeSalaryLine(line, localization);
  // A chevron would push a pressable row's amount out of the column.
  const content = { title, figure: formatMoney(line.amount), trailing: null };

  const adjustment =
    line.type === 'adjustment' && input.adjustments.find(({ id }) => id === line.id);
  if (adjustment) {
    return (
      <ListRow
        {...content}
        subtitle={t('adjustment.rowHint')}
        onPress={() =>
          openSheet(
            <AdjustmentSheet
              month={input.month}
              initialKind={adjustment.kind}
              adjustment={adjustment}
            />,
          )
        }
      />
    );
  }
  if (line.type === 'overtime' && line.ratePerHour === 0) {
    return (
      <ListRow
        {...content}
        subtitle={t('salary.noOvertimeRate', { hours: line.hours })}
        onPress={() => navigation.navigate('SalarySettings', { month: input.month })}
      />
    );
  }
  return <ListRow {...content} subtitle={formula} />;
}
