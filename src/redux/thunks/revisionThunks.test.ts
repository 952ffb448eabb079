import { buildAttendanceDay, buildRevision } from '../../../test/builders';
import { createTestStore } from '../../../test/createTestStore';
import { selectRevisions } from '../selectors/configurationSelectors';
import {
  checkStartMonthRequired,
  correctRevision,
  moveRevision,
  saveEditFromMonth,
} from './revisionThunks';

const april = buildRevision({ effectiveFrom: '2026-04-01', basicMonthly: 20_000_00 });
const september = buildRevision({ effectiveFrom: '2026-09-01' });

function buildEdit({ effectiveFrom }, profile) {
  return { effectiveFrom, changes: { profile, savedComponents: [], deletedComponentIds: [] } };
}

test.each([
  ['2026-08-25', true],
  ['2026-08-26', false],
])(
  'with a cycle from the 26th, attendance on %s requires a start month: %s',
  async (date, expected) => {
    const { store } = await createTestStore({
      today: '2026-09-10',
      records: {
        settings: { payCycleStartDay: 26 },
        revisions: [september],
        attendance: [buildAttendanceDay({ date })],
      },
    });

    expect(await store.dispatch(checkStartMonthRequired(september))).toBe(expected);
  },
);

test('corrects one revision and no later one', async () => {
  const { store } = await createTestStore({ records: { revisions: [april, september] } });

  await store.dispatch(correctRevision(buildEdit(april, { pfEnabled: true })));

  expect(selectRevisions(store.getState()).map(({ profile }) => profile.pfEnabled)).toEqual([
    true,
    false,
  ]);
});

test('rejects a change outside the limits of the profile', async () => {
  const { store } = await createTestStore({ records: { revisions: [september] } });

  const result = store.dispatch(
    saveEditFromMonth(buildEdit(september, { pfPercent: 101 }), '2026-09'),
  );

  await expect(result).rejects.toThrow('pfPercent');
});

test.each([
  ['previous', september, '2026-04'],
  ['next', april, '2026-09'],
])('rejects a move onto the start of the %s revision', async (_name, revision, startMonth) => {
  const { store } = await createTestStore({ records: { revisions: [april, september] } });

  await expect(store.dispatch(moveRevision(revision, startMonth))).rejects.toThrow('startMonth');
});
