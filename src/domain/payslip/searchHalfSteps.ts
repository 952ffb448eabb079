import type { Payslip } from '../../models/Payslip';
import type { AttendanceMark } from '../../models/AttendanceDay';
import { calculateSalary } from '../salary/calculateSalary';
import type { SalaryInput } from '../salary/SalaryInput';
import { matchesAllLines } from './compareLine';
import type { Candidate, PayslipCause } from './PayslipCause';

/** A signed change in days or hours, from `min` to `max` in steps of 0.5. */
export interface QuantityRange {
  min: number;
  max: number;
  buildAttendance: (quantity: number) => AttendanceMark[];
  buildCause: (quantity: number) => PayslipCause;
}

const STEP = 0.5;

/** The smallest quantity that satisfies a monotonic `predicate`, or `max` if none does. */
function bisectRange(
  { min, max }: QuantityRange,
  predicate: (quantity: number) => boolean,
): number {
  let low = min / STEP;
  let high = max / STEP;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (predicate(middle * STEP)) high = middle;
    else low = middle + 1;
  }
  return low * STEP;
}

/**
 * The quantity that reproduces `payslip` most closely, if any does. Bisection applies because the
 * net does not fall as days or hours are added: at the ESIC limit it only jumps upward.
 */
export function searchHalfSteps(
  range: QuantityRange,
  input: SalaryInput,
  payslip: Payslip,
): Candidate | undefined {
  const calculateWith = (quantity: number) =>
    calculateSalary({ ...input, attendance: range.buildAttendance(quantity) });
  const getNetError = ({ breakdown }: Candidate) => Math.abs(breakdown.net - payslip.net);

  const upperQuantity = bisectRange(
    range,
    (quantity) => calculateWith(quantity).net >= payslip.net,
  );
  return [upperQuantity, upperQuantity - STEP]
    .filter((quantity) => quantity >= range.min && quantity !== 0)
    .map((quantity) => ({ cause: range.buildCause(quantity), breakdown: calculateWith(quantity) }))
    .sort((first, second) => getNetError(first) - getNetError(second))
    .find(({ breakdown }) => matchesAllLines(payslip, breakdown));
}
