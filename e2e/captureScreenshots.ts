import { expect, test } from '@playwright/test';
import { listLabelDefects } from './listLabelDefects';
import { openScreenState, SCREEN_STATES } from './screenStates';

/** Runs in the page. It stands in for the phone's text size setting. */
function scaleText(textScale) {
  addEventListener('DOMContentLoaded', () => (document.body.style.textSizeAdjust = textScale));
}

for (const state of SCREEN_STATES) {
  test(state.name, async ({ page }, { project }) => {
    const { language = 'en', textScale } = project.metadata;
    if (textScale) await page.addInitScript(scaleText, textScale);
    await openScreenState(page, state, language);

    await page.screenshot({ path: `screenshots/${project.name}/${state.name}.png` });

    expect(await listLabelDefects(page)).toEqual([]);
  });
}
