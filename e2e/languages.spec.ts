import { expect, test } from '@playwright/test';
import { LANGUAGES } from '../src/models/Language';
import { listLabelDefects } from './listLabelDefects';
import { openPreview } from './openPreview';
import { openScreenState, SCREEN_STATES, SETTLE_DURATION_MS } from './screenStates';
import { stateTest } from './stateTest';

/** The fullest state of each screen and main sheet. `npm run screenshots` checks all the others. */
const STATE_NAMES = [
  'welcome',
  'setup',
  'home',
  'calendar',
  'calendar-selection',
  'day-sheet-holiday',
  'salary-guide',
  'adjustment-add',
  'payslip-lines-differ',
  'salary-settings-allowance',
  'employer-rules-off-days',
  'pay-history-entry',
  'expenses',
  'expense-form',
  'category-form',
  'reports-range',
  'report-slip',
  'reminders-on',
  'restore-confirm',
  'delete-all-data',
  'about',
  'database-unreadable',
  'crash',
];

test.use({ viewport: { width: 320, height: 640 } });

for (const language of LANGUAGES) {
  for (const stateName of STATE_NAMES) {
    stateTest(`${stateName} fits 320 points in ${language}`, async ({ page }) => {
      await openScreenState(
        page,
        SCREEN_STATES.find(({ name }) => name === stateName),
        language,
      );
      await page.waitForTimeout(SETTLE_DURATION_MS);

      await expect.poll(() => listLabelDefects(page), { timeout: 3000 }).toEqual([]);
    });
  }
}

test('the label check finds text that does not fit', async ({ page }) => {
  await openPreview(page, { scenario: 'demo' });

  await page
    .getByRole('heading', { name: 'Today' })
    .evaluate((heading) => (heading.textContent = 'W'.repeat(40)));

  expect(await listLabelDefects(page)).toEqual([expect.stringContaining('WWWW')]);
});

test('acceptance check 11: Arabic puts the first tab on the right after the restart', async ({
  page,
}) => {
  const app = await openPreview(page, { scenario: 'demo' });
  await app.openTab('Settings');
  await app.pressButton('Language');
  await app.pressControl('radio', 'العربية');

  await Promise.all([page.waitForEvent('load'), app.pressButton('Switch and restart')]);

  const homeTab = await page.getByRole('tab', { name: 'الرئيسية' }).boundingBox();
  expect(homeTab.x).toBeGreaterThan(160);
});
