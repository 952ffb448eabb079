export const BACKUP_APP_KEY = 'salary-tracker';
export const BACKUP_SCHEMA_VERSION = 2;
export const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1024 * 1024;
