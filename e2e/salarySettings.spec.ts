import { expect, test } from '@playwright/test';
import { openPreview } from './openPreview';

test('brings the section that the payslip check links to into view', async ({ page }) => {
  const app = await openPreview(page, { scenario: 'empty' });
  await app.openTab('Salary');
  await app.pressButton('payslip');
  // The estimate is ₹1,388 after ₹12 of ESIC.
  await app.fillField('Net pay', '1400');
  await app.pressButton('Save');

  await app.pressButton('Open PF and ESIC settings');

  await expect(page.getByRole('textbox', { name: 'ESIC percentage' })).toBeInViewport();
});

test('brings an invalid field into view on Save', async ({ page }) => {
  const app = await openPreview(page, { scenario: 'empty' });
  await app.openTab('Salary');
  await app.pressButton('Salary settings');
  await app.fillField('Basic pay', '1.2.3');
  await app.fillField('ESIC eligibility limit', '25000');

  await app.pressButton('Save');

  await expect(page.getByText('A dot, comma or space is out of place')).toBeInViewport();
});
