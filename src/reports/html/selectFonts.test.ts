import { selectFonts } from './selectFonts';

test.each([
  ['Lunch €5', 'en', ['Inter Latin']],
  ['İş ₺5', 'en', ['Inter Latin', 'Inter Latin Extended']],
  ['₹5', 'en', ['Inter Latin', 'Inter Latin Extended']],
  ['Счёт 5', 'en', ['Inter Latin', 'Inter Cyrillic']],
  ['वेतन 5', 'en', ['Inter Latin', 'Noto Devanagari']],
  ['راتب 5', 'en', ['Inter Latin', 'Noto Arabic']],
  ['账单 5', 'en', ['Inter Latin', 'Noto Chinese', 'Noto Japanese']],
  ['お昼 5', 'en', ['Inter Latin', 'Noto Japanese', 'Noto Chinese']],
  ['昼食 5', 'ja', ['Inter Latin', 'Noto Japanese', 'Noto Chinese']],
  ['お昼 5', 'zh', ['Inter Latin', 'Noto Chinese', 'Noto Japanese']],
])('selects the fonts for "%s" in language %s', (text, language, expectedFamilies) => {
  expect(selectFonts(text, language).map(({ family }) => family)).toEqual(expectedFamilies);
});
