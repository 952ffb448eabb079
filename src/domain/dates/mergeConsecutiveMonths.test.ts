import { mergeConsecutiveMonths } from './mergeConsecutiveMonths';

test('merges unordered and repeated months across a year end', () => {
  expect(mergeConsecutiveMonths(['2027-01', '2026-12', '2027-01'])).toEqual([
    { firstMonth: '2026-12', lastMonth: '2027-01' },
  ]);
});

test('starts a new range after a gap', () => {
  expect(mergeConsecutiveMonths(['2026-09', '2026-11'])).toEqual([
    { firstMonth: '2026-09', lastMonth: '2026-09' },
    { firstMonth: '2026-11', lastMonth: '2026-11' },
  ]);
});
