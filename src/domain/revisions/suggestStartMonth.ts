import type { IsoMonth } from '../../models/fieldSchemas';
import { getPayMonthOfDate } from '../dates/payPeriods';
import { findRevisionInForce } from '../salary/findRevisionInForce';
import type { PayContext } from '../salary/summarizePayMonth';
import type { RevisionEdit } from './reviseFromMonth';

/** The month from which `edit` most likely applies, if it was made while viewing `viewedMonth`. */
export function suggestStartMonth(
  edit: RevisionEdit,
  viewedMonth: IsoMonth,
  { today, payCycleStartDay, revisions }: PayContext,
): IsoMonth {
  const { joinDate, basicMonthly, dailyRate } = edit.changes.profile;

  // A joining date has no effect on the months after its own.
  const joiningMonth = joinDate ? getPayMonthOfDate(joinDate, payCycleStartDay) : viewedMonth;
  if (joiningMonth < viewedMonth) return joiningMonth;

  // A raise is often entered while the month just paid is still on screen.
  const currentMonth = getPayMonthOfDate(today, payCycleStartDay);
  const isRateChanged = basicMonthly !== undefined || dailyRate !== undefined;
  const isInForce =
    findRevisionInForce(revisions, currentMonth)?.effectiveFrom === edit.effectiveFrom;
  return isRateChanged && isInForce && viewedMonth < currentMonth ? currentMonth : viewedMonth;
}
