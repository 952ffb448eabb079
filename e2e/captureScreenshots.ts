import { expect } from '@playwright/test';
import { listLabelDefects } from './listLabelDefects';
import { openScreenState, SCREEN_STATES, SETTLE_DURATION_MS } from './screenStates';
import { stateTest } from './stateTest';

const NARROW = { width: 320, height: 640 };

const ENGLISH_VARIANTS = {
  light: {},
  dark: { colorScheme: 'dark' },
  narrow: NARROW,
  wide: { width: 430, height: 932 },
  'large-text': { textSize: '130%' },
};

async function applyVariant(
  page,
  { width = 390, height = 844, colorScheme = 'light', textSize = '100%' },
) {
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme });
  // This stands in for the phone's text size setting.
  await page.evaluate((size) => (document.body.style.textSizeAdjust = size), textSize);
}

for (const state of SCREEN_STATES) {
  stateTest(state.name, async ({ page }, { project }) => {
    const language = project.name;
    const variants = language === 'en' ? ENGLISH_VARIANTS : { [language]: NARROW };
    await applyVariant(page, Object.values(variants)[0]);
    await openScreenState(page, state, language);

    for (const [variantName, variant] of Object.entries(variants)) {
      await applyVariant(page, variant);
      await page.waitForTimeout(SETTLE_DURATION_MS);
      await page.screenshot({ path: `screenshots/${variantName}/${state.name}.png` });
      expect.soft(await listLabelDefects(page), variantName).toEqual([]);
    }
  });
}
