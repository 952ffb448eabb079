export function RestoreBackupLink() {
  return null;
}
