import { BackupScreen } from '../pages/backup/BackupScreen';

export const backupScreens = {
  Backup: BackupScreen,
};
