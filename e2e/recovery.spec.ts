import { expect, test } from '@playwright/test';
import { openPreview } from './openPreview';

test('returns to Home from the recovery screen', async ({ page }) => {
  const app = await openPreview(page, { scenario: 'empty', fail: 'render' });

  await app.pressButton('Try again');

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});
