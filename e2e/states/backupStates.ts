import backupV2 from '../../test/fixtures/backup-v2.json';
import {
  confirmDeletion,
  openBackupScreen,
  openDeletionSheet,
  pickBackupFile,
} from '../backupActions';

/** By default the file keeps the app's language and appearance. */
function pickFile(app, { language = app.language, ...changes } = {}) {
  const settings = { ...backupV2.settings, language, appearance: 'system' };
  return pickBackupFile(app, JSON.stringify({ ...backupV2, settings, ...changes }));
}

async function openRestoreSheet(app, changes) {
  await openBackupScreen(app);
  await pickFile(app, changes);
}

async function confirmRestore(app) {
  await openRestoreSheet(app);
  await app.pressButton(app.t('restore.file.confirm'));
}

async function openReadySheet(app) {
  await openBackupScreen(app);
  await app.pressButton(app.t('backup.create'));
  await app.page.getByRole('dialog').waitFor();
}

const query = { scenario: 'demo' };

export const backupStates = [
  { name: 'backup', query, open: openBackupScreen },
  { name: 'backup-none', query: { scenario: 'empty' }, open: openBackupScreen },
  { name: 'backup-ready', query, open: openReadySheet },
  {
    name: 'backup-save-failed',
    query: { ...query, fail: 'save' },
    async open(app) {
      await openReadySheet(app);
      await app.pressButton(app.t('files.save.label'));
    },
  },
  {
    name: 'backup-prompt',
    query: { scenario: 'year' },
    open: (app) =>
      app.page
        .getByRole('button', { name: app.t('backup.prompt.title') })
        .evaluate((element) => element.scrollIntoView({ block: 'start' })),
  },
  { name: 'restore-confirm', query, open: (app) => openRestoreSheet(app) },
  { name: 'restore-first-run', query: {}, open: (app) => pickFile(app) },
  {
    name: 'restore-notices',
    query,
    open: (app) =>
      openRestoreSheet(app, { language: app.direction === 'rtl' ? 'en' : 'ar', profile: null }),
  },
  { name: 'restore-invalid', query, open: (app) => openRestoreSheet(app, { components: [{}] }) },
  { name: 'restore-failed', query: { ...query, fail: 'write' }, open: confirmRestore },
  {
    name: 'restore-undo',
    query,
    async open(app) {
      await confirmRestore(app);
      await app.pressButton(app.t('restore.undoAction'));
      await app.page.getByRole('dialog', { name: app.t('restore.snapshot.title') }).waitFor();
    },
  },
  { name: 'delete-all-data', query, open: openDeletionSheet },
  {
    name: 'delete-all-data-failed',
    query: { ...query, fail: 'write' },
    async open(app) {
      await openDeletionSheet(app);
      await confirmDeletion(app);
    },
  },
  {
    name: 'delete-all-data-unfinished',
    query: { ...query, fail: 'save' },
    async open(app) {
      await openDeletionSheet(app);
      await confirmDeletion(app);
      await app.page.getByRole('dialog', { name: app.t('deleteAllData.cleanup.title') }).waitFor();
    },
  },
  { name: 'database-unreadable', query: { fail: 'open' } },
  { name: 'database-newer', query: { fail: 'newerDatabase' } },
];
