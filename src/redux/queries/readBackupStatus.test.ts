import { buildAttendance, buildExpense } from '../../../test/builders';
import { createTestServices } from '../../../test/createTestServices';
import { readBackupStatus } from './readBackupStatus';

test('reads one attendance row and one expense row of a long history', async () => {
  const expenses = Array.from({ length: 1000 }, (_, id) => buildExpense({ id }));
  const { repository, database } = await createTestServices({
    records: { expenses, attendance: buildAttendance({ present: 26 }) },
  });
  database.readRowCount = 0;

  await repository.read(readBackupStatus);

  expect(database.readRowCount).toBe(2);
});
