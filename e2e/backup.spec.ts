import { expect, test } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import backupV1 from '../test/fixtures/backup-v1.json';
import {
  confirmDeletion,
  openBackupScreen,
  openDeletionSheet,
  pickBackupFile,
} from './backupActions';
import { openPreview } from './openPreview';

test('restores a downloaded backup after Delete All Data', async ({ page }) => {
  const app = await openPreview(page, { scenario: 'demo' });
  const expenseTile = page.getByRole('button', { name: 'Expenses' });
  const expectedLabel = await expenseTile.getAttribute('aria-label');
  await openBackupScreen(app);
  await app.pressButton('Create backup');
  const downloadPromise = page.waitForEvent('download');
  await app.pressButton('Save');
  const download = await downloadPromise;
  await app.pressButton('Back');
  await openDeletionSheet(app);
  await confirmDeletion(app);

  await pickBackupFile(app, await readFile(await download.path(), 'utf8'));
  await app.pressButton('Restore');

  await expect(expenseTile).toHaveAccessibleName(expectedLabel);
});

test('stays on first run after Delete All Data and a reload', async ({ page }) => {
  const app = await openPreview(page, { scenario: 'demo' });
  await openDeletionSheet(app);
  await confirmDeletion(app);
  await page.getByText('All data deleted').waitFor();

  await page.reload();

  await expect(page.getByRole('button', { name: 'Restore a backup' })).toBeVisible();
});

test('offers undo after the restart that a restored language causes', async ({ page }) => {
  const arabicApp = await openPreview(page, { scenario: 'empty', language: 'ar' });
  await openBackupScreen(arabicApp);
  await pickBackupFile(arabicApp, JSON.stringify(backupV1));
  const restartPromise = page.waitForEvent('load');

  await arabicApp.pressButton(arabicApp.t('restore.file.confirm'));
  await restartPromise;
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Backup & Restore' }).click();

  await expect(page.getByRole('button', { name: 'Undo last restore' })).toBeVisible();
});
