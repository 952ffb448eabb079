import { useTranslation } from 'react-i18next';
import { resolveLeaveType, type LeaveType } from '../../domain/attendance/resolveLeaveType';
import { LEAVE_TYPES } from '../../models/AttendanceDay';
import { DEFAULT_SALARY_PROFILE, type SalaryProfile } from '../../models/SalaryProfile';
import { SegmentedControl } from '../controls/SegmentedControl';
import { Field } from '../fields/Field';

interface LeaveTypeFieldProps {
  leaveType: LeaveType | null;
  profile: SalaryProfile | undefined;
  isOffDay: boolean;
  onChange: (leaveType: LeaveType) => void;
}

export function LeaveTypeField({ leaveType, profile, isOffDay, onChange }: LeaveTypeFieldProps) {
  const { t } = useTranslation();
  const { paidLeave } = profile ?? DEFAULT_SALARY_PROFILE;
  const hintKey = isOffDay ? 'offDay' : (leaveType ?? 'default');

  return (
    <Field label={t('daySheet.leaveType')} hint={profile && t(`daySheet.leaveHint.${hintKey}`)}>
      <SegmentedControl
        label={t('daySheet.leaveType')}
        options={LEAVE_TYPES.map((value) => ({ value, label: t(`leaveType.${value}`) }))}
        value={resolveLeaveType(leaveType, paidLeave)}
        onChange={onChange}
      />
    </Field>
  );
}
