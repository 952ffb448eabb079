import { expect, test } from '@playwright/test';
import { openPreview } from './openPreview';

test('keeps a new currency after a reload', async ({ page }) => {
  const app = await openPreview(page, { scenario: 'empty' });
  await app.openTab('Settings');
  await app.pressButton('Currency');
  await app.pressControl('radio', 'Euro');
  await page.getByRole('button', { name: 'Currency, €' }).waitFor();

  await page.reload();
  await app.openTab('Settings');

  await expect(page.getByRole('button', { name: 'Currency, €' })).toBeVisible();
});
