import { act, screen } from '@testing-library/react-native';
import { pressControl } from '../actions/userActions';
import { buildAttendanceDay, buildExpense, buildRevision } from '../builders';
import { createTestServices } from '../createTestServices';
import { listStoredRecords } from '../queries/listStoredRecords';
import { launchApp, renderApp } from '../renderApp';

const revisions = [buildRevision()];

async function renderAppAt(localTime, records) {
  const services = await createTestServices({ records: { revisions, ...records } });
  services.clock.now = new Date(localTime);
  await launchApp(services);
  return services;
}

async function advanceOneSecond({ clock }) {
  clock.now = new Date(clock.now.getTime() + 1000);
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

test.each([
  ['02:00', 'Good evening'],
  ['11:59', 'Good morning'],
  ['12:00', 'Good afternoon'],
  ['17:00', 'Good evening'],
])('greets at %s with "%s"', async (time, expectedGreeting) => {
  await renderAppAt(`2026-09-21T${time}`);

  expect(screen.getByRole('heading', { name: expectedGreeting })).toBeVisible();
});

test('says that today is an off day', async () => {
  await renderApp({ today: '2026-09-20', records: { revisions } });

  expect(screen.getByRole('heading', { name: 'Today is an off day' })).toBeVisible();
});

describe('after midnight', () => {
  test('a tap marks the new day', async () => {
    const services = await renderAppAt('2026-09-21T23:59:59');
    await advanceOneSecond(services);

    await pressControl('radio', 'Present');

    expect(await listStoredRecords(services, 'attendance')).toMatchObject([{ date: '2026-09-22' }]);
  });

  test('on the last day of a month, shows the next month', async () => {
    const services = await renderAppAt('2026-09-30T23:59:59', {
      attendance: [buildAttendanceDay()],
    });

    await advanceOneSecond(services);

    expect(screen.getByRole('button', { name: /^October take-home so far, ₹0.00/ })).toBeVisible();
  });
});

describe('with a pay cycle from the 26th', () => {
  const records = {
    settings: { payCycleStartDay: 26 },
    revisions: [buildRevision({ mode: 'daily', dailyRate: 800_00 })],
    attendance: ['2026-12-26', '2027-01-25', '2027-01-26'].map((date) =>
      buildAttendanceDay({ date }),
    ),
    expenses: [buildExpense({ date: '2027-01-05', amount: 450_00 })],
  };

  test('on 25 January Home shows January’s pay', async () => {
    await renderApp({ today: '2027-01-25', records });

    expect(
      screen.getByRole('button', { name: /^January take-home so far, 26 Dec – 25 Jan, ₹1,600.00/ }),
    ).toBeVisible();
  });

  test('on 26 January Home shows February’s pay', async () => {
    await renderApp({ today: '2027-01-26', records });

    expect(
      screen.getByRole('button', { name: /^February take-home so far, 26 Jan – 25 Feb, ₹800.00/ }),
    ).toBeVisible();
  });

  test('expenses stay on the calendar month', async () => {
    await renderApp({ today: '2027-01-26', records });

    expect(screen.getByRole('button', { name: 'Jan expenses, ₹450' })).toBeVisible();
  });
});
