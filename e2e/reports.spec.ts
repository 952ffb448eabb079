import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { openPreview } from './openPreview';

async function openReport(page, name, scenario = 'demo') {
  const app = await openPreview(page, { scenario });
  await app.openTab('Reports');
  await app.pressButton(name);
  return { app, preview: page.getByTitle('Report preview').contentFrame() };
}

test('saves a CSV file as UTF-8 with a byte order mark', async ({ page }) => {
  const { app } = await openReport(page, 'Expenses CSV');

  const [download] = await Promise.all([page.waitForEvent('download'), app.pressButton('Save')]);

  const bytes = await readFile(await download.path());
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(bytes.toString('utf8')).toContain('2027-01-01,Rent,7000.00,₹,Personal');
});

test('previews a CSV file as a table', async ({ page }) => {
  const { preview } = await openReport(page, 'Attendance CSV');

  await expect(preview.getByRole('table').getByRole('row')).toHaveCount(32);
});

for (const name of ['Salary slip', 'Attendance report', 'Expense report']) {
  test(`fits the longest "${name}" to the width of a small phone`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    const { preview } = await openReport(page, name, 'extreme');
    await preview.getByRole('heading').first().waitFor();

    const overflowWidths = await preview
      .locator('main')
      .evaluateAll((elements) => elements.map((main) => main.scrollWidth - main.clientWidth));

    expect(Math.max(...overflowWidths)).toBe(0);
  });
}
