import { calculateDayEarnings } from '../../domain/salary/calculateDayEarnings';
import type { SalaryInput } from '../../domain/salary/SalaryInput';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { AttendanceMark } from '../../models/AttendanceDay';
import { Notice } from '../feedback/Notice';

interface DayEarningsNoticeProps {
  salaryInput: SalaryInput;
  mark: AttendanceMark;
}

/** What `mark` adds to the month. A fixed basic belongs to no day, so only its overtime shows. */
export function DayEarningsNotice({ salaryInput, mark }: DayEarningsNoticeProps) {
  const { t, formatMoney } = useLocalization();
  const isFixed = salaryInput.profile.mode === 'fixed';
  const hasOvertime = mark.otHours > 0;
  if (isFixed && !hasOvertime) return null;

  function describeEarnings() {
    if (isFixed) return t('daySheet.overtimeEarned');
    return hasOvertime ? t('daySheet.basicAndOvertimeEarned') : t('daySheet.basicEarned');
  }

  const { earnedBasic, otPay } = calculateDayEarnings(salaryInput, mark);
  const total = earnedBasic + otPay;
  return (
    <Notice
      tone={total > 0 ? 'success' : 'neutral'}
      message={describeEarnings()}
      figure={formatMoney(total)}
    />
  );
}
