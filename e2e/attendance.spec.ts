import { expect, test } from '@playwright/test';
import { openPreview } from './openPreview';

async function openCalendar(page, query) {
  const app = await openPreview(page, { scenario: 'empty', ...query });
  await app.openTab('Calendar');
  return app;
}

function getDayCell({ page, formatDate }, date) {
  return page.getByRole('button', { name: formatDate(date, 'weekdayDayMonth') });
}

test('keeps the mark of today after a reload', async ({ page }) => {
  const app = await openPreview(page, { scenario: 'empty' });
  await app.pressControl('radio', 'Half Day');
  await page.getByRole('radio', { name: 'Half Day', checked: true }).waitFor();

  await page.reload();

  await expect(page.getByRole('radio', { name: 'Half Day' })).toBeChecked();
});

for (const { language, distance } of [
  { language: 'en', distance: -120 },
  { language: 'ar', distance: 120 },
]) {
  test(`shows the next month after a swipe toward the start edge in ${language}`, async ({
    page,
  }) => {
    const app = await openCalendar(page, { language });
    const { x, y } = await getDayCell(app, '2027-01-14').boundingBox();

    await page.mouse.move(x + 20, y + 20);
    await page.mouse.down();
    await page.mouse.move(x + 20 + distance, y + 20, { steps: 4 });
    await page.mouse.up();

    await expect(getDayCell(app, '2027-02-14')).toBeVisible();
  });
}

test('keeps the status buttons in position when today is marked', async ({ page }) => {
  await openPreview(page, { scenario: 'empty' });
  const button = page.getByRole('radio', { name: 'Absent' });
  const initialBox = await button.boundingBox();

  await page.getByRole('radio', { name: 'Present' }).click();
  await page.getByRole('radio', { name: 'Present', checked: true }).waitFor();

  expect(await button.boundingBox()).toEqual(initialBox);
});

test.describe('on a 320 by 640 screen', () => {
  test.use({ viewport: { width: 320, height: 640 } });

  test('keeps Save in view in the tallest Day sheet', async ({ page }) => {
    const app = await openCalendar(page);
    await getDayCell(app, '2027-01-14').click();

    await app.pressControl('radio', 'Leave');

    await expect(page.getByRole('button', { name: 'Save' })).toBeInViewport({ ratio: 1 });
  });

  test('scrolls the last day clear of the selection bar', async ({ page }) => {
    const app = await openCalendar(page);
    await app.pressButton('Select days');

    await app.pressControl('checkbox', '31 January');

    await expect(page.getByText('1 day selected')).toBeInViewport();
  });
});
