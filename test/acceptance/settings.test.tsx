import { screen } from '@testing-library/react-native';
import { fillField, openTab, pressButton, pressControl } from '../actions/userActions';
import { launchApp, renderApp } from '../renderApp';

async function openSettingsRow(name) {
  const services = await renderApp({ records: {} });
  await openTab('Settings');
  await pressButton(name);
  return services;
}

async function enterCustomSymbol(symbol) {
  const services = await openSettingsRow('Currency, ₹');
  await pressControl('radio', 'Another symbol');
  await fillField('Currency symbol', symbol);
  return services;
}

test('keeps a chosen currency after a relaunch', async () => {
  const services = await openSettingsRow('Currency, ₹');
  await pressControl('radio', 'Euro, €');

  screen.unmount();
  await launchApp(services);
  await openTab('Settings');

  expect(screen.getByRole('button', { name: 'Currency, €' })).toBeOnTheScreen();
});

test('saves a custom currency symbol without its outer spaces', async () => {
  await enterCustomSymbol(' KSh ');

  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Currency, KSh' })).toBeOnTheScreen();
});

test.each([
  ['R2', 'Use letters or a currency sign, without digits'],
  ['Rupees', 'Too long. The character limit is 5'],
  [' ', 'Fill in this field'],
])('refuses the symbol %j', async (symbol, expectedError) => {
  await enterCustomSymbol(symbol);

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
});

test('shows a toast when a write fails', async () => {
  const services = await enterCustomSymbol('KSh');
  services.database.failStatement(1);

  await pressButton('Save');

  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
});

test('saves the same input on a second try after a failed write', async () => {
  const services = await enterCustomSymbol('KSh');
  services.database.failStatement(1);
  await pressButton('Save');

  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Currency, KSh' })).toBeOnTheScreen();
});

test('asks before a changed sheet is dismissed', async () => {
  await enterCustomSymbol('KSh');

  await pressButton('Close');

  expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
});

test('hides the screen below a sheet from a screen reader', async () => {
  await openSettingsRow('Currency, ₹');

  expect(screen.queryByRole('tab', { name: 'Settings' })).not.toBeOnTheScreen();
});

test('shows dates in the chosen format', async () => {
  await openSettingsRow('Date format, 30/09/2026');

  await pressControl('radio', '2026-12-31');

  expect(screen.getByRole('button', { name: 'Date format, 2026-09-30' })).toBeOnTheScreen();
});

test('switches to the dark palette', async () => {
  await openSettingsRow('Appearance, System');

  await pressControl('radio', 'Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#FAFAF9' });
});

test.each([
  'Not a payroll, banking, payment, tax or government service.',
  'Slips and reports are personal estimates, not official or certified documents.',
])('About says: %s', async (disclaimer) => {
  await openSettingsRow('About Dayworth');

  expect(screen.getByText(disclaimer)).toBeOnTheScreen();
});
