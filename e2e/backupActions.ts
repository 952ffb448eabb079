export async function openBackupScreen(app) {
  await app.openTab('Settings');
  await app.pressButton(app.t('backup.title'));
}

/** The name and MIME type are those that a messaging app might give the file. */
export async function pickBackupFile(app, text) {
  const chooserPromise = app.page.waitForEvent('filechooser');
  await app.pressButton(app.t('restore.action'));
  const chooser = await chooserPromise;
  await chooser.setFiles({
    name: 'DOC-0001',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(text),
  });
  await app.page.getByRole('dialog').waitFor();
}

export async function openDeletionSheet(app) {
  await app.openTab('Settings');
  await app.pressButton(app.t('deleteAllData.action'));
}

export async function confirmDeletion(app) {
  await app.fillField(app.t('deleteAllData.fieldLabel', { keyword: 'DELETE' }), 'DELETE');
  await app.pressButton(app.t('deleteAllData.confirm'));
}
