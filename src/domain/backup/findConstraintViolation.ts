import type { BackupFailure, RecordLocation } from './BackupFailure';
import type { BackupFile } from './backupFileSchema';

function findDuplicateIndex(keys: unknown[]): number {
  const seenKeys = new Set<unknown>();
  for (const [index, key] of keys.entries()) {
    if (seenKeys.has(key)) return index;
    seenKeys.add(key);
  }
  return -1;
}

function locateDuplicate<Item>(
  section: RecordLocation['section'],
  items: Item[],
  field: keyof Item & string,
): RecordLocation | null {
  const index = findDuplicateIndex(items.map((item) => item[field]));
  return index === -1 ? null : { section, index, field };
}

function locateRevisionDuplicate(file: BackupFile): RecordLocation | null {
  const section = 'earlierRevisions';
  for (const [index, { profile, components }] of file.earlierRevisions.entries()) {
    if (locateDuplicate(section, components, 'id')) return { section, index, field: 'id' };
    if (profile.effectiveFrom === file.profile?.effectiveFrom) {
      return { section, index, field: 'effectiveFrom' };
    }
  }
  const profiles = file.earlierRevisions.map(({ profile }) => profile);
  return locateDuplicate(section, profiles, 'effectiveFrom');
}

/** Checks the rules that span records: keys are unique, and each expense's category exists. */
export function findConstraintViolation(file: BackupFile): BackupFailure | null {
  const duplicateLocation =
    locateRevisionDuplicate(file) ??
    locateDuplicate('components', file.components, 'id') ??
    locateDuplicate('attendance', file.attendance, 'date') ??
    locateDuplicate('adjustments', file.adjustments, 'id') ??
    locateDuplicate('payslips', file.payslips, 'month') ??
    locateDuplicate('expenses', file.expenses, 'id') ??
    locateDuplicate('categories', file.categories, 'id') ??
    locateDuplicate('income', file.income, 'id');
  if (duplicateLocation) return { error: 'duplicateKey', location: duplicateLocation };

  const categoryIds = new Set(file.categories.map(({ id }) => id));
  const index = file.expenses.findIndex(({ categoryId }) => !categoryIds.has(categoryId));
  if (index === -1) return null;
  return {
    error: 'unknownCategory',
    location: { section: 'expenses', index, field: 'categoryId' },
  };
}
