import { buildAppRecords } from '../../../test/builders';
import backupV2 from '../../../test/fixtures/backup-v2.json';
import { buildFullRecords } from '../../../test/fixtures/buildFullRecords';
import { serializeBackup } from './serializeBackup';

const EXPORTED_AT = new Date('2026-09-30T08:00:00Z');

test('writes the committed version 2 file', () => {
  expect(JSON.parse(serializeBackup(buildFullRecords(), EXPORTED_AT))).toEqual(backupV2);
});

test('writes a null profile when salary is not set up', () => {
  const file = JSON.parse(serializeBackup(buildAppRecords(), EXPORTED_AT));

  expect(file).toMatchObject({ profile: null, components: [], earlierRevisions: [] });
});
