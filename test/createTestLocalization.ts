import { createLocalization } from '../src/i18n/createLocalization';

export function createTestLocalization(overrides) {
  return createLocalization({
    language: 'en',
    currency: '₹',
    dateFormat: 'dd/MM/yyyy',
    regionCode: 'IN',
    firstWeekday: 1,
    ...overrides,
  });
}
