import {
  calculateDayRate,
  calculateFullMonth,
  type ExampleInput,
} from '../../domain/revisions/payExamples';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { Notice } from '../feedback/Notice';

/** Converts monthly pay to a day, and a daily rate to a month. Fixed pay has no day rate. */
export function DayWorthNotice({ exampleInput }: { exampleInput: ExampleInput }) {
  const { t, formatMoney, formatMonth } = useLocalization();
  const { mode } = exampleInput.profile;
  const month = formatMonth(exampleInput.month, 'month');
  const { earnedBasic, workingDayCount } = calculateFullMonth(exampleInput);

  if (mode === 'fixed' || earnedBasic === 0) return null;
  return mode === 'daily' ? (
    <Notice
      tone="success"
      message={t('payProfile.monthWorth', { month, count: workingDayCount })}
      figure={formatMoney(earnedBasic)}
    />
  ) : (
    <Notice
      tone="success"
      message={t('payProfile.dayWorth', { month })}
      figure={formatMoney(calculateDayRate(exampleInput).amount)}
    />
  );
}
