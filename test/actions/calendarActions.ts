import { screen } from '@testing-library/react-native';
import { buildRevision } from '../builders';
import { renderApp } from '../renderApp';
import { openTab, pressControl } from './userActions';

/** Opens the Calendar on Monday, 21 September 2026. A day earns 1,000, and overtime 150 an hour. */
export async function renderCalendar({ profile, ...records } = {}, options = {}) {
  const revisions = [buildRevision({ otRatePerHour: 150_00, ...profile })];
  const services = await renderApp({
    today: '2026-09-21',
    records: { revisions, ...records },
    ...options,
  });
  await openTab('Calendar');
  return services;
}

/** `dayMonth` is a date as a cell's label has it, such as `2 September`. */
function createCellPattern(dayMonth) {
  return new RegExp(`day, ${dayMonth}`);
}

export function getDayCell(dayMonth, role = 'button') {
  return screen.getByRole(role, { name: createCellPattern(dayMonth) });
}

export function openDay(dayMonth) {
  return pressControl('button', createCellPattern(dayMonth));
}

export function toggleDay(dayMonth) {
  return pressControl('checkbox', createCellPattern(dayMonth));
}
