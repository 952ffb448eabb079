import { suggestSettings } from './suggestSettings';

function suggestForDevice(deviceLocale) {
  return suggestSettings({
    languageCodes: ['en'],
    regionCode: null,
    currencySymbol: null,
    ...deviceLocale,
  });
}

test('suggests the first device language that the app has', () => {
  expect(suggestForDevice({ languageCodes: ['mr', 'hi', 'en'] }).language).toBe('hi');
});

test('suggests English when the app has none of the device languages', () => {
  expect(suggestForDevice({ languageCodes: ['sv'] }).language).toBe('en');
});

test('suggests the listed currency of the region', () => {
  expect(suggestForDevice({ regionCode: 'TR', currencySymbol: 'TRY' }).currency).toBe('₺');
});

test('suggests the device symbol in an unlisted region', () => {
  expect(suggestForDevice({ regionCode: 'PH', currencySymbol: '₱' }).currency).toBe('₱');
});

test('suggests the date format of the region', () => {
  expect(suggestForDevice({ regionCode: 'US' }).dateFormat).toBe('MM/dd/yyyy');
});
