import { getMonthOfDate } from '../../src/domain/dates/isoMonths';
import type { AppRecords } from '../../src/models/AppRecords';
import { MAX_SLIP_NAME_LENGTH } from '../../src/models/AppSettings';
import {
  CATEGORY_ICONS,
  MAX_CATEGORY_NAME_LENGTH,
  STARTER_CATEGORIES,
} from '../../src/models/Category';
import { MAX_AMOUNT, MAX_NOTE_LENGTH, type IsoDate } from '../../src/models/fieldSchemas';
import { MAX_PAY_ITEM_NAME_LENGTH } from '../../src/models/PayComponent';

const CATEGORY_COUNT = 20;

function padText(text: string, length: number): string {
  return `${text.padEnd(length - 1, ' with warehouse maintenance')}.`;
}

/** `records` with the longest names and the largest amounts that the app accepts. */
export function buildExtremeRecords(records: AppRecords, today: IsoDate): AppRecords {
  const month = getMonthOfDate(today);
  const note = padText('Month-end dispatch', MAX_NOTE_LENGTH);
  return {
    ...records,
    settings: {
      ...records.settings,
      employeeName: padText('Employee', MAX_SLIP_NAME_LENGTH),
      employerName: padText('Employer', MAX_SLIP_NAME_LENGTH),
    },
    revisions: records.revisions.map(({ effectiveFrom, profile, components }) => ({
      effectiveFrom,
      profile: { ...profile, basicMonthly: MAX_AMOUNT, otRatePerHour: MAX_AMOUNT },
      components: components.map((component) => ({
        ...component,
        name: padText(component.name, MAX_PAY_ITEM_NAME_LENGTH),
      })),
    })),
    attendance: records.attendance.map((day) =>
      day.otHours > 0 ? { ...day, otHours: 23.5, note } : day,
    ),
    adjustments: [
      {
        id: 1,
        month,
        kind: 'deduction',
        name: padText('Advance', MAX_PAY_ITEM_NAME_LENGTH),
        amount: MAX_AMOUNT,
      },
    ],
    categories: CATEGORY_ICONS.slice(0, CATEGORY_COUNT).map((icon, index) => ({
      id: index + 1,
      name: padText(`Category ${index + 1}`, MAX_CATEGORY_NAME_LENGTH),
      color: (STARTER_CATEGORIES[index % STARTER_CATEGORIES.length] ?? STARTER_CATEGORIES[0]).color,
      icon,
      archived: false,
    })),
    expenses: records.expenses.map((expense, index) => ({
      ...expense,
      categoryId: (index % CATEGORY_COUNT) + 1,
      amount: MAX_AMOUNT,
      note,
    })),
    income: [{ id: 1, month, source: 'manual', amount: MAX_AMOUNT, note }],
  };
}
