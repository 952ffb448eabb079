import { buildAttendance, buildRevision } from '../../../test/builders';
import { createTestStore } from '../../../test/createTestStore';
import { listMonths } from '../../domain/dates/isoMonths';
import { DEFAULT_APP_SETTINGS } from '../../models/AppSettings';
import { selectSettings } from '../selectors/configurationSelectors';
import {
  selectCurrentPayMonth,
  selectSelectedMonth,
  selectSelectedPayMonth,
} from '../selectors/payMonthSelectors';
import { markDays } from './attendanceThunks';
import { loadRecords } from './loadRecords';
import { changeSelectedMonth, refreshToday } from './viewThunks';

const records = { revisions: [buildRevision()], attendance: buildAttendance({ present: 3 }) };

test('gives no figures for a month until it has loaded', async () => {
  const { store } = await createTestStore({ records });

  store.dispatch(changeSelectedMonth('2025-01'));

  expect(selectSelectedPayMonth(store.getState())).toBeNull();
});

test('has the previous month before it is selected', async () => {
  const { store } = await createTestStore({ records });

  store.dispatch(changeSelectedMonth('2026-08'));

  expect(selectSelectedPayMonth(store.getState()).month).toBe('2026-08');
});

test('ignores a load that ends after a later one', async () => {
  const { store, services } = await createTestStore({ records });
  let resolveFlags;
  jest
    .spyOn(services.flagStore, 'read')
    .mockReturnValueOnce(new Promise((resolve) => (resolveFlags = resolve)));
  const earlierLoad = store.dispatch(loadRecords());
  await store.dispatch(changeSelectedMonth('2025-06'));

  resolveFlags({});
  await earlierLoad;

  expect(selectSelectedPayMonth(store.getState()).month).toBe('2025-06');
});

test('reads a changed setting when a month switch supersedes its load', async () => {
  const { store, services } = await createTestStore({ records });
  await services.repository.write((tables) =>
    tables.settings.set({ ...DEFAULT_APP_SETTINGS, currency: '€' }),
  );

  await Promise.all([
    store.dispatch(loadRecords()),
    store.dispatch(changeSelectedMonth('2026-08')),
  ]);

  expect(selectSettings(store.getState()).currency).toBe('€');
});

test('clears the figures when a load fails', async () => {
  const { store, services } = await createTestStore({ records });
  services.database.failStatement(1);

  await store.dispatch(loadRecords());

  expect(selectCurrentPayMonth(store.getState())).toBeNull();
});

test('does not recalculate a month whose records are unchanged', async () => {
  const { store } = await createTestStore({ records });
  const payMonth = selectCurrentPayMonth(store.getState());

  await store.dispatch(loadRecords());

  expect(selectCurrentPayMonth(store.getState())).toBe(payMonth);
});

test('moves a selected current month along when a new month begins', async () => {
  const { store, services } = await createTestStore({ records });
  await store.dispatch(changeSelectedMonth('2026-09'));
  services.clock.now = new Date('2026-10-01T00:00:01');

  await store.dispatch(refreshToday());

  expect(selectSelectedMonth(store.getState())).toBe('2026-10');
});

test('reads as many rows with ten years of history as with one', async () => {
  async function countRowsRead(firstMonth) {
    const attendance = listMonths(firstMonth, '2026-09').flatMap((month) =>
      buildAttendance({ present: 20 }, month),
    );
    const { services } = await createTestStore({ records: { attendance } });
    return services.database.readRowCount;
  }

  expect(await countRowsRead('2016-10')).toBe(await countRowsRead('2025-10'));
});

test('does not read the configuration again after a write to a month', async () => {
  const { store, services } = await createTestStore({ records });
  const readFlags = jest.spyOn(services.flagStore, 'read');

  await store.dispatch(markDays(['2026-09-30'], 'present'));

  expect(selectCurrentPayMonth(store.getState()).counts.presentDayCount).toBe(4);
  expect(readFlags).not.toHaveBeenCalled();
});
