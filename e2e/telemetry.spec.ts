import { expect, test } from '@playwright/test';
import { openPreview } from './openPreview';

test('keeps an analytics opt-out after a reload', async ({ page }) => {
  const app = await openPreview(page, { scenario: 'empty' });
  await app.openTab('Settings');
  await app.pressControl('switch', 'Anonymous analytics');
  await page.getByRole('switch', { name: 'Anonymous analytics', checked: false }).waitFor();

  await page.reload();
  await app.openTab('Settings');

  await expect(page.getByRole('switch', { name: 'Anonymous analytics' })).not.toBeChecked();
});
