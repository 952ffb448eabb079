import { expect, test } from '@playwright/test';
import { openPreview } from './openPreview';

test('keeps the Estimate banner in view while the breakdown scrolls', async ({ page }) => {
  const app = await openPreview(page, { scenario: 'demo' });
  await app.openTab('Salary');

  await page.getByRole('button', { name: 'Generate slip' }).scrollIntoViewIfNeeded();

  await expect(page.getByRole('button', { name: 'Previous month' })).not.toBeInViewport();
  await expect(page.getByRole('button', { name: app.t('salary.bannerLabel') })).toBeInViewport();
});

test('shows the next month after a swipe', async ({ page }) => {
  const app = await openPreview(page, { scenario: 'demo' });
  await app.openTab('Salary');
  const { y } = await page.getByText('Net pay so far').boundingBox();

  await page.mouse.move(280, y);
  await page.mouse.down();
  await page.mouse.move(80, y, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByRole('button', { name: 'February 2027, choose a month' })).toBeVisible();
});

test('scrolls the payslip result into view after a save', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  const app = await openPreview(page, { scenario: 'demo' });
  await app.openTab('Salary');
  await app.pressButton('Check payslip');
  await app.fillField('Net pay', '20000');
  await app.pressButton('Add more lines');
  await app.fillField('ESIC', '0');

  await app.pressButton('Save and compare');

  await expect(page.getByText('Payslip is lower by')).toBeInViewport();
});

test('keeps a payslip after a reload', async ({ page }) => {
  const app = await openPreview(page, { scenario: 'empty' });
  await app.openTab('Salary');
  await app.pressButton('Check payslip');
  await app.fillField('Net pay', '1,000');
  await app.pressButton('Save and compare');
  await app.pressButton('Done');

  await page.reload();
  await app.openTab('Salary');

  await expect(page.getByRole('button', { name: 'Payslip is ₹388 lower' })).toBeVisible();
});
