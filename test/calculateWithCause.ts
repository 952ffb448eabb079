import { classifyDays } from '../src/domain/attendance/classifyDays';
import { sumBy } from '../src/domain/collections/sumBy';
import { getPayPeriod } from '../src/domain/dates/payPeriods';
import { calculateSalary } from '../src/domain/salary/calculateSalary';
import { projectSalary } from '../src/domain/salary/projectSalary';

// This file shares no code with src/domain/payslip, so that it can check that code's results.

export function listDays({ month, payCycleStartDay, attendance, profile, today }) {
  return classifyDays(getPayPeriod(month, payCycleStartDay), attendance, profile, today);
}

function changeDays(input, days, changes) {
  const marks = days.map(({ date, record }) => ({
    date,
    status: 'absent',
    leaveType: null,
    otHours: 0,
    ...record,
    ...changes,
  }));
  const otherMarks = input.attendance.filter(({ date }) => !days.some((day) => day.date === date));
  return { ...input, attendance: [...otherMarks, ...marks] };
}

function changeProfile(input, changes) {
  return { ...input, profile: { ...input.profile, ...changes } };
}

/** Moves half a day at a time, from the end of the period. Stops when no day is left to change. */
function addPayableDays(input, dayCount) {
  const step = Math.sign(dayCount) / 2;
  const getStatus = (day) =>
    ({ 0: 'absent', 0.5: 'half', 1: 'present' })[day.payableFraction + step];
  const day = listDays(input)
    .filter(({ isOffDay }) => !isOffDay || input.profile.offDayWorkPolicy === 'extraDay')
    .filter(({ record }) => record?.leaveType !== 'holiday' || record.otHours === 0)
    .findLast(getStatus);
  if (dayCount === 0 || !day) return input;
  return addPayableDays(
    changeDays(input, [day], { status: getStatus(day), leaveType: null }),
    dayCount - step,
  );
}

/** Changes one day at a time, from the end of the period. Stops when no hours are left to remove. */
function addOvertime(input, { type, hours }) {
  const hasOffDayRate = (day) =>
    input.profile.offDayOtRatePerHour !== null &&
    (day.isOffDay || day.record?.leaveType === 'holiday');
  const day = listDays(input)
    .filter((candidate) => hasOffDayRate(candidate) === (type === 'offDayOvertime'))
    .findLast(({ record }) => hours > 0 || record?.otHours > 0);
  if (hours === 0 || !day) return input;
  const recordedHours = day.record?.otHours ?? 0;
  const otHours = Math.max(recordedHours + hours, 0);
  return addOvertime(changeDays(input, [day], { otHours }), {
    type,
    hours: hours + recordedHours - otHours,
  });
}

const isPaidLeave = ({ record, payableFraction }) =>
  record?.status === 'leave' && record.leaveType !== 'holiday' && payableFraction > 0;

const INPUT_CHANGES = {
  days: (input, { dayCount }) => addPayableDays(input, dayCount),
  overtime: addOvertime,
  offDayOvertime: addOvertime,
  unmarkedDays: (input) =>
    changeDays(
      input,
      listDays(input).filter((day) => day.isUnmarked),
      { status: 'present' },
    ),
  unpaidLeave: (input) =>
    changeDays(input, listDays(input).filter(isPaidLeave), { leaveType: 'unpaid' }),
  paidLeaveRule: (input) => changeProfile(input, { paidLeave: !input.profile.paidLeave }),
  adjustment: (input, { id }) => ({
    ...input,
    adjustments: input.adjustments.filter((adjustment) => adjustment.id !== id),
  }),
  component: (input, { id, flag, isEnabled }) => ({
    ...input,
    components: input.components.map((component) =>
      component.id === id ? { ...component, [flag]: isEnabled } : component,
    ),
  }),
  pf: (input, { isEnabled }) => changeProfile(input, { pfEnabled: isEnabled }),
  esic: (input, { isEnabled }) => changeProfile(input, { esicEnabled: isEnabled }),
  contributionRounding: (input, { isEnabled }) =>
    changeProfile(input, { contributionRoundingEnabled: isEnabled }),
  dayRateBasis: (input, { basis }) => changeProfile(input, { dayRateBasis: basis }),
  esicBasis: (input, { basis }) => changeProfile(input, { esicEligibilityBasis: basis }),
};

function roundLines(breakdown) {
  const sumRounded = (lines) => sumBy(lines, ({ amount }) => Math.round(amount / 100) * 100);
  const gross = sumRounded(breakdown.earningLines);
  return { ...breakdown, gross, net: Math.max(gross - sumRounded(breakdown.deductionLines), 0) };
}

/** The figures of a payslip that differs from `input` by `cause` alone. */
export function calculateWithCause(input, cause) {
  if (cause.type === 'rounding') return roundLines(calculateSalary(input));
  if (cause.type === 'projection') return projectSalary(input);
  return calculateSalary(INPUT_CHANGES[cause.type](input, cause));
}
