import { screen } from '@testing-library/react-native';
import { renderSalarySettings } from '../actions/salarySettingsActions';
import { fillField, openTab, pressButton, pressControl } from '../actions/userActions';
import { buildAttendance, buildAttendanceDay, buildRevision } from '../builders';
import { listStoredRecords } from '../queries/listStoredRecords';

/** The basic pay is ₹26,000 for 26 working days. */
async function renderEmployerRules(terms, attendance = []) {
  const services = await renderSalarySettings({ revisions: [buildRevision(terms)], attendance });
  await pressButton(/^Employer’s rules/);
  return services;
}

async function saveAndReturnToSalary() {
  await pressButton('Save');
  await pressButton('Back');
}

describe('a day’s pay', () => {
  test('is divided by the chosen number of days', async () => {
    await renderEmployerRules({ basicMonthly: 30_000_00 }, buildAttendance({ present: 25 }));

    await pressControl('radio', 'Always 30 days, ₹30,000 ÷ 30 = ₹1,000.00 a day');
    await saveAndReturnToSalary();

    expect(screen.getByLabelText('Earned basic, ₹30,000 ÷ 30 × 29 days, ₹29,000.00')).toBeVisible();
  });

  test('has no choice in daily mode', async () => {
    await renderEmployerRules({ mode: 'daily' });

    expect(screen.queryByRole('radio', { name: /^Always 30 days/ })).toBeNull();
  });
});

describe('alternate offs', () => {
  test('reduce the working days', async () => {
    await renderEmployerRules({ basicMonthly: 24_000_00 }, buildAttendance({ present: 3 }));

    await pressControl('switch', /^Alternate offs/);
    await saveAndReturnToSalary();

    expect(screen.getByLabelText('Earned basic, ₹24,000 ÷ 24 × 3 days, ₹3,000.00')).toBeVisible();
  });

  test('show the working days of the current choice', async () => {
    await renderEmployerRules();
    await pressControl('switch', /^Alternate offs/);

    await pressControl('radio', 'Tuesday');
    await pressControl('checkbox', '5th');

    expect(screen.getByText('Working days in September: 23 instead of 26')).toBeVisible();
  });

  test('refuse a fourth occurrence', async () => {
    await renderEmployerRules({ alternateOffDayRule: { weekday: 6, occurrences: [1, 3, 5] } });

    await pressControl('checkbox', '2nd');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose at most 3');
  });

  test('can be switched off with no occurrence chosen', async () => {
    const services = await renderEmployerRules({
      alternateOffDayRule: { weekday: 6, occurrences: [2] },
    });
    await pressControl('checkbox', '2nd');

    await pressControl('switch', /^Alternate offs/);
    await pressButton('Save');

    expect(await listStoredRecords(services, 'revisions')).toMatchObject([
      { profile: { alternateOffDayRule: null } },
    ]);
  });

  test('cannot fall on a weekly off', async () => {
    await renderEmployerRules({ weeklyOffs: [0, 6] });

    await pressControl('switch', /^Alternate offs/);

    expect(screen.getByRole('radio', { name: 'Saturday' })).toBeDisabled();
    expect(screen.getByRole('radio', { name: 'Friday' })).toBeChecked();
  });

  describe('when their weekday becomes a weekly off', () => {
    const revisions = [buildRevision({ alternateOffDayRule: { weekday: 6, occurrences: [2, 4] } })];

    test('are announced as replaced', async () => {
      await renderSalarySettings({ revisions });

      await pressControl('checkbox', 'Saturday');

      expect(screen.getByText(/^Saturday is now off every week/)).toBeVisible();
    });

    test('are removed on saving', async () => {
      const services = await renderSalarySettings({ revisions });

      await pressControl('checkbox', 'Saturday');
      await pressButton('Save');

      expect(await listStoredRecords(services, 'revisions')).toMatchObject([
        { profile: { weeklyOffs: [0, 6], alternateOffDayRule: null } },
      ]);
    });
  });
});

describe('work on an off day', () => {
  const workedSunday = [buildAttendanceDay({ date: '2026-09-06', otHours: 2 })];

  test('earns only overtime when chosen', async () => {
    await renderEmployerRules({ otRatePerHour: 100_00 }, workedSunday);

    await pressControl('radio', 'I get only overtime, An off day with 2 h overtime earns ₹200');
    await saveAndReturnToSalary();

    expect(screen.getByLabelText('Gross, ₹200.00')).toBeVisible();
  });

  test('takes its own overtime rate', async () => {
    await renderEmployerRules({ otRatePerHour: 100_00 }, workedSunday);

    await fillField('Overtime rate on off days and holidays', '250');
    await saveAndReturnToSalary();

    expect(screen.getByLabelText('Overtime on off days, 2 h × ₹250, ₹500.00')).toBeVisible();
  });
});

describe('the joining date', () => {
  test('shows what the first month earns', async () => {
    await renderEmployerRules({ joinDate: '2026-09-16' });

    expect(screen.getByText('Working from 16 Sep earns ₹13,000 basic in September')).toBeVisible();
  });

  test('stops earlier days from counting as unmarked', async () => {
    const services = await renderEmployerRules();
    services.dateTimePicker.nextValue = new Date(2026, 8, 28);

    await pressButton('Joining date, Not set');
    await saveAndReturnToSalary();
    await openTab('Home');

    expect(screen.getByText('2 days aren’t marked')).toBeVisible();
  });

  test('can be removed', async () => {
    const services = await renderEmployerRules({ joinDate: '2026-09-16' });

    await pressButton('Remove joining date');
    await pressButton('Save');

    expect(await listStoredRecords(services, 'revisions')).toMatchObject([
      { profile: { joinDate: null } },
    ]);
  });
});

describe('the pay cycle', () => {
  test('says first that it regroups past months', async () => {
    await renderEmployerRules();

    await pressButton(/^Calendar month/);

    expect(screen.getByText(/regroups past months too/)).toBeOnTheScreen();
  });

  test('moves 30 September into October’s pay when it starts on the 26th', async () => {
    await renderEmployerRules();
    await pressButton(/^Calendar month/);

    await pressControl('radio', 'Starts on day 26');
    await pressButton('Change pay cycle');
    await saveAndReturnToSalary();

    expect(screen.getByText('26 Sep – 25 Oct')).toBeVisible();
  });
});

test('keeps a saved rule when Salary settings then saves its own change', async () => {
  const services = await renderSalarySettings({
    revisions: [buildRevision({ effectiveFrom: '2026-04-01' })],
  });
  await fillField('Basic pay', '30000');
  await pressButton(/^Employer’s rules/);
  await pressControl('radio', /^Always 30 days/);
  await pressButton('Save');
  await pressButton('Save');

  await pressButton('Save');

  expect(await listStoredRecords(services, 'revisions')).toMatchObject([
    { profile: { basicMonthly: 26_000_00, dayRateBasis: 'workingDays' } },
    { profile: { basicMonthly: 30_000_00, dayRateBasis: 'fixed30' } },
  ]);
});
