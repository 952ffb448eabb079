import { isBackupDue } from './isBackupDue';

const TODAY = '2026-10-01';
const DAYS_AGO_29 = '2026-09-02T00:10:00+05:30';
const DAYS_AGO_30 = '2026-09-01T23:50:00+05:30';

beforeEach(() => setTimeZone('Asia/Kolkata'));

test('is not due without records', () => {
  expect(isBackupDue([], { backupSavedAt: DAYS_AGO_30 }, TODAY)).toBe(false);
});

test('is not due 29 local days after the first entry', () => {
  expect(isBackupDue([DAYS_AGO_29], {}, TODAY)).toBe(false);
});

test('is due 30 local days after the first entry', () => {
  expect(isBackupDue([DAYS_AGO_29, DAYS_AGO_30], {}, TODAY)).toBe(true);
});

describe.each(['backupSavedAt', 'backupPromptDismissedAt', 'dataResetAt'])('%s', (flagName) => {
  test('postpones the prompt for 29 days', () => {
    expect(isBackupDue([DAYS_AGO_30], { [flagName]: DAYS_AGO_29 }, TODAY)).toBe(false);
  });

  test('expires after 30 days', () => {
    expect(isBackupDue([DAYS_AGO_30], { [flagName]: DAYS_AGO_30 }, TODAY)).toBe(true);
  });
});
