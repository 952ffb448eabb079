import { findRecordsError, type ReportRecordsError } from '../../domain/reports/findRecordsError';
import {
  findRangeError,
  getReportRange,
  type ReportRangeError,
} from '../../domain/reports/reportRanges';
import type { ReportRecords } from '../../domain/reports/ReportRecords';
import type { PayContext } from '../../domain/salary/summarizePayMonth';
import { REPORT_TYPES, type ReportRequest } from '../../models/ReportRequest';
import type { AppThunk } from '../createStore';
import { readReportRecords } from '../queries/readReportRecords';

export type ReportError = ReportRangeError | ReportRecordsError | 'noProfile';

type ReportRecordsResult = { ok: true; value: ReportRecords } | { ok: false; error: ReportError };

/** Resolves with the records of `request`, or with why it has no report. Rejects if reading fails. */
export function fetchReportRecords(
  request: ReportRequest,
  context: PayContext,
): AppThunk<ReportRecordsResult> {
  return async (_dispatch, _getState, { repository }) => {
    const { subject, format } = REPORT_TYPES[request.type];
    if (subject === 'salary' && context.revisions.length === 0) {
      return { ok: false, error: 'noProfile' };
    }

    const range = getReportRange(request, context.payCycleStartDay);
    const rangeError = findRangeError(range, format);
    if (rangeError) return { ok: false, error: rangeError };

    const records = await repository.read((tables) =>
      readReportRecords(tables, subject, range, context),
    );
    const recordsError = findRecordsError(records, format);
    return recordsError ? { ok: false, error: recordsError } : { ok: true, value: records };
  };
}
