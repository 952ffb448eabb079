import * as z from 'zod';
import type { AppRecords } from '../../models/AppRecords';
import { DEFAULT_APP_SETTINGS } from '../../models/AppSettings';
import type { SalaryRevision } from '../../models/SalaryRevision';
import type { BackupFailure, RecordLocation } from './BackupFailure';
import { backupFileSchema, type BackupFile } from './backupFileSchema';
import { BACKUP_APP_KEY, BACKUP_SCHEMA_VERSION, MAX_BACKUP_BYTE_COUNT } from './backupFormat';
import { findConstraintViolation } from './findConstraintViolation';

interface Backup {
  exportedAt: string;
  records: AppRecords;
  /** Components belong to a profile, so a file that has them without one cannot keep them. */
  hasSkippedComponents: boolean;
}

export type BackupResult = { ok: true; value: Backup } | ({ ok: false } & BackupFailure);

const appKeySchema = z.object({ app: z.literal(BACKUP_APP_KEY) });
const versionSchema = z.object({ schemaVersion: z.int().min(1) });

/** Undefined if `bytes` is not JSON in UTF-8. The decoder strips a byte order mark. */
function decodeJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    return undefined;
  }
}

function locateFirstIssue({ issues }: z.ZodError): RecordLocation {
  const path = issues[0]?.path ?? [];
  const section = backupFileSchema.keyof().parse(path[0]);
  return {
    section,
    index: typeof path[1] === 'number' ? path[1] : null,
    field: path.findLast((key) => typeof key === 'string') ?? section,
  };
}

function toRevision(revision: BackupFile['earlierRevisions'][number]): SalaryRevision {
  const { effectiveFrom, currency, ...profile } = revision.profile;
  return { effectiveFrom, profile, components: revision.components };
}

function toBackup(file: BackupFile): Backup {
  const { exportedAt, profile, components, earlierRevisions, settings, ...otherRecords } = file;
  const revisions = profile ? [...earlierRevisions, { profile, components }] : earlierRevisions;
  const currency = settings.currency ?? profile?.currency ?? DEFAULT_APP_SETTINGS.currency;
  return {
    exportedAt,
    records: {
      ...otherRecords,
      revisions: revisions.map(toRevision),
      settings: { ...settings, currency },
    },
    hasSkippedComponents: !profile && components.length > 0,
  };
}

/** Reads a backup file of version 1 or 2, which docs/backup-format.md describes. */
export function parseBackup(bytes: Uint8Array): BackupResult {
  if (bytes.length > MAX_BACKUP_BYTE_COUNT) return { ok: false, error: 'tooLarge' };

  const json = decodeJson(bytes);
  if (json === undefined) return { ok: false, error: 'notJson' };
  if (!appKeySchema.safeParse(json).success) return { ok: false, error: 'otherApp' };

  const schemaVersion = versionSchema.safeParse(json).data?.schemaVersion;
  if (schemaVersion === undefined) return { ok: false, error: 'unknownVersion' };
  if (schemaVersion > BACKUP_SCHEMA_VERSION) return { ok: false, error: 'newerVersion' };

  const { data: file, error } = backupFileSchema.safeParse(json);
  if (error) return { ok: false, error: 'invalidValue', location: locateFirstIssue(error) };

  const violation = findConstraintViolation(file);
  return violation ? { ok: false, ...violation } : { ok: true, value: toBackup(file) };
}
