import { calculatePercentage, scaleAmount } from './scaleAmount';

test('rounds half a minor unit up', () => {
  expect(scaleAmount(201, 1, 2)).toBe(101);
});

test('is exact where the product exceeds 2^53', () => {
  expect(calculatePercentage(3_099_999_995_000, 99.99)).toBe(3_099_689_995_001);
});
