import { screen } from '@testing-library/react-native';
import { fillField, openTab, pressButton, pressControl } from '../actions/userActions';
import { listStoredRecords } from '../queries/listStoredRecords';
import { launchApp, renderApp } from '../renderApp';

async function renderSetup() {
  const services = await renderApp();
  await pressButton('Continue');
  return services;
}

describe('Welcome', () => {
  test('says where records stay and what the app is not', async () => {
    await renderApp();

    expect(screen.getByText('Your records stay on this phone')).toBeVisible();
    expect(
      screen.getByText('Not a payroll, banking, payment, tax or government service.'),
    ).toBeVisible();
  });

  test('suggests the currency of the device’s region', async () => {
    await renderApp({ deviceLocale: { regionCode: 'GB', currencySymbol: '£' } });

    expect(screen.getByRole('button', { name: 'Currency, £ Pound sterling' })).toBeVisible();
  });

  test('passes the chosen currency on to Setup', async () => {
    await renderApp();
    await pressButton(/^Currency/);
    await pressControl('radio', /^Euro/);

    await pressButton('Continue');
    await fillField('Basic pay', '2600');

    expect(screen.getByText('€100.00')).toBeVisible();
  });
});

describe('Setup', () => {
  test('stores the profile from the current month', async () => {
    const services = await renderSetup();
    await fillField('Basic pay', '30,000');
    await fillField('Overtime rate', '150');
    await pressControl('checkbox', 'Saturday');

    await pressButton('Save and start');

    expect(await listStoredRecords(services, 'revisions')).toMatchObject([
      {
        effectiveFrom: '2026-09-01',
        profile: {
          mode: 'monthly',
          basicMonthly: 30_000_00,
          otRatePerHour: 150_00,
          weeklyOffs: [0, 6],
          paidLeave: true,
        },
      },
    ]);
  });

  test('leads to Home after saving', async () => {
    await renderSetup();
    await fillField('Basic pay', '30000');

    await pressButton('Save and start');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  test('switches paid leave off in daily mode', async () => {
    const services = await renderSetup();
    await pressControl('radio', /^Daily/);
    await fillField('Daily rate', '800');

    await pressButton('Save and start');

    expect(await listStoredRecords(services, 'revisions')).toMatchObject([
      { profile: { mode: 'daily', dailyRate: 800_00, paidLeave: false } },
    ]);
  });

  test('requires the basic pay', async () => {
    await renderSetup();

    await pressButton('Save and start');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a number');
  });

  test('refuses seven weekly offs', async () => {
    await renderSetup();

    for (const name of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday']) {
      await pressControl('checkbox', name);
    }

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Leave at least one working day in the week',
    );
  });

  test('keeps the input when the write fails', async () => {
    const services = await renderSetup();
    await fillField('Basic pay', '30000');
    services.database.failStatement(3);

    await pressButton('Save and start');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Basic pay')).toHaveDisplayValue('30000');
  });

  test('stays skipped after a relaunch', async () => {
    const services = await renderSetup();
    await pressButton('Skip');

    screen.unmount();
    await launchApp(services);

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  test('can be finished later from the Salary screen', async () => {
    await renderSetup();
    await pressButton('Skip');
    await openTab('Salary');

    await pressButton('Set up salary');
    await pressControl('radio', /^Fixed Monthly/);
    await fillField('Basic pay', '20000');
    await pressButton('Save');

    expect(screen.getByLabelText('Gross, ₹20,000.00')).toBeVisible();
  });
});
