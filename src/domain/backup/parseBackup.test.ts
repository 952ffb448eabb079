import { buildSalaryInput } from '../../../test/builders';
import { encodeJson } from '../../../test/encodeJson';
import backupV1 from '../../../test/fixtures/backup-v1.json';
import backupV2 from '../../../test/fixtures/backup-v2.json';
import { buildFullRecords } from '../../../test/fixtures/buildFullRecords';
import { calculateSalary } from '../salary/calculateSalary';
import { parseBackup } from './parseBackup';

function parseVersion1(changes = {}) {
  return parseBackup(encodeJson({ ...backupV1, ...changes })).value;
}

/** Changes an object section, or the first record of a list section. */
function changeSection(file, section, changes) {
  const value = file[section];
  const changedValue = Array.isArray(value)
    ? value.with(0, { ...value[0], ...changes })
    : { ...value, ...changes };
  return { ...file, [section]: changedValue };
}

function readChangedRecords(section, changes) {
  return parseVersion1(changeSection(backupV1, section, changes)).records;
}

test('reads the committed version 2 file', () => {
  const { value } = parseBackup(encodeJson(backupV2));

  expect(value).toEqual({
    exportedAt: '2026-09-30T08:00:00.000Z',
    records: buildFullRecords(),
    hasSkippedComponents: false,
  });
});

describe('version 1', () => {
  test('keeps the salary arithmetic of version 1', () => {
    const { revisions, attendance } = parseVersion1().records;

    const breakdown = calculateSalary(buildSalaryInput({ ...revisions[0], attendance }));

    expect(breakdown).toMatchObject({ earnedBasic: 24_230_77, net: 27_301_42 });
  });

  test('converts decimal amounts exactly', () => {
    const { expenses } = parseVersion1().records;

    expect(expenses.map(({ amount }) => amount)).toEqual([19_99, 118_59, 1_200_00, 45_00, 7]);
  });

  test('reads a component value as a percentage or an amount, according to calc', () => {
    const [{ components }] = parseVersion1().records.revisions;

    expect(components).toMatchObject([{ percent: 20 }, { amount: 350_50 }]);
  });

  test.each([
    ['Food', 'food'],
    ['Cricket', 'other'],
  ])('gives the category %s the icon %s', (name, icon) => {
    expect(readChangedRecords('categories', { name }).categories[0].icon).toBe(icon);
  });
});

describe('accepted variations', () => {
  const text = JSON.stringify(backupV1, null, 2);

  test.each([
    ['a byte order mark', `\uFEFF${text}`],
    ['CRLF line ends', text.replaceAll('\n', '\r\n')],
    ['reordered keys', JSON.stringify(Object.fromEntries(Object.entries(backupV1).reverse()))],
    ['unknown keys', text.replaceAll('{', '{"unknownKey": 1,')],
    ['omitted optional fields', JSON.stringify(backupV1, (_key, value) => value ?? undefined)],
  ])('gives the same result with %s', (_name, variant) => {
    expect(parseBackup(new TextEncoder().encode(variant))).toEqual({
      ok: true,
      value: parseVersion1(),
    });
  });

  test('reads a null profile as no revision', () => {
    expect(parseVersion1({ profile: null, components: [] }).records.revisions).toEqual([]);
  });

  test('reports components that have no profile', () => {
    expect(parseVersion1({ profile: null }).hasSkippedComponents).toBe(true);
  });

  test('moves a mid-month effectiveFrom to the first day of its month', () => {
    const { revisions } = readChangedRecords('profile', { effectiveFrom: '2026-09-17' });

    expect(revisions[0].effectiveFrom).toBe('2026-09-01');
  });

  test('accepts a Present day in the future', () => {
    const { attendance } = readChangedRecords('attendance', { date: '2099-01-01' });

    expect(attendance[0]).toMatchObject({ date: '2099-01-01', status: 'present' });
  });

  test('reads a timestamp without an offset as local time', () => {
    setTimeZone('Asia/Kolkata');

    const { exportedAt } = parseVersion1({ exportedAt: '2026-10-01 13:30:00' });

    expect(exportedAt).toBe('2026-10-01T08:00:00.000Z');
  });

  test('prefers settings.currency to the currency of the profile', () => {
    expect(readChangedRecords('settings', { currency: '€' }).settings.currency).toBe('€');
  });

  test('uses the currency of the profile if settings.currency is not a symbol', () => {
    const { records } = parseVersion1({
      profile: { ...backupV1.profile, currency: '$' },
      settings: { ...backupV1.settings, currency: 'US dollar' },
    });

    expect(records.settings.currency).toBe('$');
  });

  test.each([
    ['MM/DD/YYYY', 'MM/dd/yyyy'],
    ['d MMM yy', 'dd/MM/yyyy'],
  ])('reads the dateFormat %s as %s', (dateFormat, expectedFormat) => {
    expect(readChangedRecords('settings', { dateFormat }).settings.dateFormat).toBe(expectedFormat);
  });

  test('replaces an unknown category colour', () => {
    expect(readChangedRecords('categories', { color: 'tomato' }).categories[0].color).toBe(
      '#78716C',
    );
  });
});

describe('rejected files', () => {
  test.each([
    ['an empty file', new Uint8Array(), 'notJson'],
    ['a truncated file', encodeJson(backupV1).slice(0, -1), 'notJson'],
    ['text that is not UTF-8', Uint8Array.of(0x22, 0xe9, 0x22), 'notJson'],
    ['null', encodeJson(null), 'otherApp'],
    ['an array', encodeJson([backupV1]), 'otherApp'],
    ['another app key', encodeJson({ ...backupV1, app: 'notes' }), 'otherApp'],
    ['version 3', encodeJson({ app: 'salary-tracker', schemaVersion: 3 }), 'newerVersion'],
    ['version 0', encodeJson({ ...backupV1, schemaVersion: 0 }), 'unknownVersion'],
  ])('rejects %s', (_name, bytes, error) => {
    expect(parseBackup(bytes)).toEqual({ ok: false, error });
  });

  test('rejects more than 50 MB', () => {
    expect(parseBackup(new Uint8Array(52_428_801))).toEqual({ ok: false, error: 'tooLarge' });
  });

  test.each([
    ['attendance', 'date', '2026-02-29'],
    ['attendance', 'status', 'sick'],
    ['attendance', 'otHours', 24.5],
    ['attendance', 'otHours', 1.25],
    ['attendance', 'updatedAt', '2026-02-30T10:00:00Z'],
    ['expenses', 'amount', -1],
    ['expenses', 'amount', 99_999_999.01],
    ['expenses', 'amount', 1.005],
    ['expenses', 'amount', 1e-7],
    ['expenses', 'amount', '12'],
    ['expenses', 'createdAt', 'yesterday'],
    ['categories', 'name', ' '],
    ['components', 'calc', 'hourly'],
    ['adjustments', 'month', '2026-13'],
    ['payslips', 'net', null],
    ['income', 'id', 1.5],
    ['profile', 'pfPercent', 101],
    ['profile', 'weeklyOffs', [7]],
    ['reminder', 'time', '24:00'],
    ['settings', 'language', 'xx'],
  ])('rejects %s with %s %j', (section, field, value) => {
    const file = changeSection(backupV2, section, { [field]: value });

    const result = parseBackup(encodeJson(file));

    expect(result).toMatchObject({
      ok: false,
      error: 'invalidValue',
      location: { section, field },
    });
  });

  test('rejects a note of more than 200 characters', () => {
    const file = changeSection(backupV2, 'expenses', { note: 'a'.repeat(201) });

    expect(parseBackup(encodeJson(file)).location).toEqual({
      section: 'expenses',
      index: 0,
      field: 'note',
    });
  });

  test('rejects a file that lacks a list of version 1', () => {
    const result = parseBackup(encodeJson({ ...backupV1, expenses: undefined }));

    expect(result.location).toEqual({ section: 'expenses', index: null, field: 'expenses' });
  });

  test.each([
    ['components', 'id', 2],
    ['earlierRevisions', 'effectiveFrom', 1],
    ['attendance', 'date', 2],
    ['adjustments', 'id', 1],
    ['payslips', 'month', 1],
    ['expenses', 'id', 1],
    ['categories', 'id', 1],
    ['income', 'id', 1],
  ])('rejects %s with a repeated %s', (section, field, index) => {
    const file = { ...backupV2, [section]: [...backupV2[section], backupV2[section][0]] };

    const result = parseBackup(encodeJson(file));

    expect(result).toEqual({
      ok: false,
      error: 'duplicateKey',
      location: { section, index, field },
    });
  });

  test('rejects an earlier revision in the month of the latest one', () => {
    const file = changeSection(backupV2, 'profile', { effectiveFrom: '2026-04-20' });

    expect(parseBackup(encodeJson(file)).error).toBe('duplicateKey');
  });

  test('rejects a repeated component id in an earlier revision', () => {
    const components = [backupV2.components[0], backupV2.components[0]];
    const file = changeSection(backupV2, 'earlierRevisions', { components });

    expect(parseBackup(encodeJson(file)).error).toBe('duplicateKey');
  });

  test('rejects an expense whose category is not in the file', () => {
    const file = changeSection(backupV2, 'expenses', { categoryId: 99 });

    expect(parseBackup(encodeJson(file)).error).toBe('unknownCategory');
  });
});
