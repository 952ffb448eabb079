import { expect, test } from '@playwright/test';
import { openPreview } from './openPreview';

async function openExpenses(page, query) {
  const app = await openPreview(page, query);
  await app.pressButton('Expenses');
  return app;
}

async function addExpense(app, amount) {
  await app.pressButton('Add expense');
  await app.fillField('Amount', amount);
  await app.pressButton('Save expense');
}

test('focuses the amount of a new expense', async ({ page }) => {
  const app = await openExpenses(page, { scenario: 'skipped' });

  await app.pressButton('Add expense');

  await expect(page.getByRole('textbox', { name: 'Amount' })).toBeFocused();
});

test('filters the list by a tapped slice', async ({ page }) => {
  await openExpenses(page, { scenario: 'demo' });

  await page.getByRole('img', { name: 'Pie chart' }).click({ position: { x: 130, y: 70 } });

  await expect(page.getByRole('heading', { name: '1 expense, ₹7,000.00' })).toBeVisible();
});

test('draws an expense of a quarter of the income a quarter as high', async ({ page }) => {
  const app = await openExpenses(page, { scenario: 'skipped' });
  await app.pressButton('Add other income');
  await app.fillField('Amount', '1000');
  await app.pressButton('Save');

  await addExpense(app, '250');

  const bars = page.getByRole('radio', { name: 'January 2027' }).locator('rect');
  await expect(bars.first()).toHaveAttribute('height', '80');
  await expect(bars.last()).toHaveAttribute('height', '20');
});

for (const [timezoneId, utcOffset] of [
  ['Pacific/Pago_Pago', '-11:00'],
  ['Pacific/Kiritimati', '+14:00'],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('keeps an expense entered at 23:30 on the last day in that month', async ({ page }) => {
      await page.clock.install({ time: new Date(`2027-01-31T23:30:00${utcOffset}`) });
      const app = await openExpenses(page, { scenario: 'skipped', today: '2027-01-31' });

      await addExpense(app, '340');

      await expect(page.getByRole('radio', { name: /^January 2027.*₹340.00$/ })).toBeChecked();
    });
  });
}

test.describe('a month of 2,000 expenses', () => {
  const MAX_MOUNTED_BUTTON_COUNT = 60;

  function hasRowsInViewport(list) {
    return list
      .getByRole('button')
      .evaluateAll((rows) => rows.some((row) => row.getBoundingClientRect().top > 0));
  }

  async function scrollFarDown(page) {
    const app = await openExpenses(page, { scenario: 'busy', today: '2027-01-31' });
    const list = page.getByTestId('expenseList');
    await list.hover();
    await page.mouse.wheel(0, 60_000);
    await expect(page.getByRole('heading', { name: '2,000 expenses' })).not.toBeInViewport();
    await expect.poll(() => hasRowsInViewport(list)).toBe(true);
    return { app, list };
  }

  test('mounts only the rows near the viewport', async ({ page }) => {
    const { list } = await scrollFarDown(page);

    expect(await list.getByRole('button').count()).toBeLessThan(MAX_MOUNTED_BUTTON_COUNT);
  });

  test('mounts no more rows behind the form', async ({ page }) => {
    const { app, list } = await scrollFarDown(page);

    await app.pressButton('Add expense');
    await app.fillField('Amount', '340');

    const mountedButtons = list.getByRole('button', { includeHidden: true });
    expect(await mountedButtons.count()).toBeLessThan(MAX_MOUNTED_BUTTON_COUNT);
  });
});
