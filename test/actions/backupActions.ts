import { encodeJson } from '../encodeJson';
import { fillField, openTab, pressButton } from './userActions';

export async function openBackupScreen() {
  await openTab('Settings');
  await pressButton(/^Backup & Restore/);
}

export async function pickBackupFile({ fileService }, json) {
  fileService.pickedBytes = encodeJson(json);
  await pressButton(/^Restore a backup/);
}

export async function openDeletionSheet() {
  await openTab('Settings');
  await pressButton('Delete All Data');
}

export async function confirmDeletion() {
  await fillField('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete everything');
}
