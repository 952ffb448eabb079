import { expect, test } from '@playwright/test';
import { openPreview } from './openPreview';
import { switchReminderOn } from './states/reminderStates';

function getReminderSwitch(page) {
  return page.getByRole('switch', { name: 'Daily reminder' });
}

function getSimulatedReminder(page) {
  return page.getByRole('alertdialog', { name: 'Simulated reminder' });
}

test('acceptance check 7: Half Day on the simulated reminder shows today as H', async ({
  page,
}) => {
  await page.clock.install({ time: new Date('2027-01-21T18:50') });
  const app = await openPreview(page, { scenario: 'empty' });
  await switchReminderOn(app);
  await page.getByText('Next reminder: today').waitFor();
  await app.pressButton('Back');

  await page.clock.fastForward('10:00');
  await getSimulatedReminder(page).getByRole('button', { name: 'Half Day' }).click();
  await app.openTab('Calendar');

  await expect(page.getByRole('button', { name: /21 January, Today/ })).toHaveText('21H');
});

test('delivers a reminder at once from the button beside the phone frame', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  const app = await openPreview(page, { scenario: 'empty' });
  await switchReminderOn(app);

  await app.pressButton('Simulate reminder');

  await expect(getSimulatedReminder(page)).toContainText('Did you work today?');
});

test('switches on after permission is granted in system settings', async ({ page }) => {
  const app = await openPreview(page, { scenario: 'empty', fail: 'permission' });
  await switchReminderOn(app);
  page.once('dialog', (dialog) => dialog.accept());
  await app.pressButton('Open phone settings');
  await page.getByText('The reminder is off').waitFor();

  await getReminderSwitch(page).click();

  await expect(getReminderSwitch(page)).toBeChecked();
});
