import { screen } from '@testing-library/react-native';
import { openTab, pressButton } from '../actions/userActions';
import { buildAttendance, buildRevision } from '../builders';
import { renderApp } from '../renderApp';

describe('unmarked days of the month that has just ended', () => {
  const PROMPT_LABEL = /marked, September 2026/;
  const records = { revisions: [buildRevision()], attendance: buildAttendance({ present: 24 }) };

  test('can be marked from Home', async () => {
    await renderApp({ today: '2026-10-01', records });

    await pressButton(PROMPT_LABEL);
    await pressButton('Present');

    expect(screen.getByLabelText('Present, 26 days')).toBeVisible();
  });

  test('leave Home after ten days', async () => {
    await renderApp({ today: '2026-10-11', records });

    expect(screen.queryByRole('button', { name: PROMPT_LABEL })).not.toBeOnTheScreen();
  });

  test('are not on Home if that month has no attendance', async () => {
    await renderApp({ today: '2026-10-01', records: { ...records, attendance: [] } });

    expect(screen.queryByRole('button', { name: PROMPT_LABEL })).not.toBeOnTheScreen();
  });
});

test('days marked before the joining date can be cleared from Salary', async () => {
  const revisions = [buildRevision({ joinDate: '2026-09-04' })];
  await renderApp({ records: { revisions, attendance: buildAttendance({ present: 10 }) } });
  await openTab('Salary');

  await pressButton(/^Days marked before you joined/);
  await pressButton('Clear marks');

  expect(screen.getByLabelText('Present, 7 days')).toBeVisible();
});
