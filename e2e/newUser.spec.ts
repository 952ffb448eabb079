import { expect, test } from '@playwright/test';
import { openPreview } from './openPreview';

async function markDays(app, dayNames, status) {
  await app.pressButton('Select days');
  for (const name of dayNames) await app.pressControl('checkbox', name);
  await app.pressButton(status);
}

test('a new user’s first month earns ₹24,230.77, also after a reload', async ({ page }) => {
  const earnedBasic = page.getByLabel('Earned basic, ₹30,000 ÷ 26 × 21 days, ₹24,230.77');
  // September 2026 has 22 working days before the 26th.
  const app = await openPreview(page, { today: '2026-09-26' });
  await app.pressButton('Continue');
  await app.fillField('Basic pay', '30,000');
  await app.pressButton('Save and start');

  await app.openTab('Calendar');
  await markDays(app, ['Thursday, 24 September', 'Friday, 25 September'], 'Half Day');
  await app.pressButton('Select days');
  await app.pressButton('Select unmarked');
  await app.pressButton('Present');
  await app.openTab('Salary');
  await expect(earnedBasic).toBeVisible();

  await page.reload();
  await app.openTab('Salary');
  await expect(earnedBasic).toBeVisible();
});
