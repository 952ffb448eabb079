import { serializeCsv } from './serializeCsv';

function serializeNote(note) {
  return serializeCsv({ headings: ['Note'], rows: [[note]] }).slice('\uFEFFNote\r\n'.length, -2);
}

test('starts with a byte order mark and ends each line with CRLF', () => {
  const csv = serializeCsv({ headings: ['Date', 'Note'], rows: [['2026-09-01', 'वेतन']] });

  expect(csv).toBe('\uFEFFDate,Note\r\n2026-09-01,वेतन\r\n');
});

test.each([
  ['Tea, snacks', '"Tea, snacks"'],
  ['A 6" pipe', '"A 6"" pipe"'],
  ['Two\nlines', '"Two\nlines"'],
])('quotes %j', (note, expectedCell) => {
  expect(serializeNote(note)).toBe(expectedCell);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\tx', ' =1+1', '=1+1\nsecond line', '＝1+1'])(
  'keeps %j from becoming a formula',
  (note) => {
    expect(serializeNote(note)).toBe(`"'${note}"`);
  },
);

test('leaves a sign inside a note unchanged', () => {
  expect(serializeNote('Tea + snacks = 40')).toBe('Tea + snacks = 40');
});
