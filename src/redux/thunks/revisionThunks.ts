import { getDateInMonth } from '../../domain/dates/isoMonths';
import { getPayPeriod } from '../../domain/dates/payPeriods';
import { findStartMonthConflict } from '../../domain/revisions/findStartMonthConflict';
import { getRevisionSpan, getStartMonth } from '../../domain/revisions/getRevisionSpan';
import { applyChanges } from '../../domain/revisions/payTermChanges';
import { reviseFromMonth, type RevisionEdit } from '../../domain/revisions/reviseFromMonth';
import { dateSchema, type IsoMonth } from '../../models/fieldSchemas';
import { payComponentSchema } from '../../models/PayComponent';
import { salaryProfileSchema } from '../../models/SalaryProfile';
import type { SalaryRevision } from '../../models/SalaryRevision';
import type { Tables } from '../../services/Repository';
import type { AppThunk, RootState } from '../createStore';
import { selectCurrentMonth, selectPayCycleStartDay } from '../selectors/payMonthSelectors';
import { commitWrite } from './commitWrite';

function validateRevision({ effectiveFrom, profile, components }: SalaryRevision): SalaryRevision {
  return {
    effectiveFrom: dateSchema.parse(effectiveFrom),
    profile: salaryProfileSchema.parse(profile),
    components: payComponentSchema.array().parse(components),
  };
}

async function hasAttendanceBefore(tables: Tables, state: RootState, month: IsoMonth) {
  const earliestDay = await tables.attendance.findEarliest();
  const period = getPayPeriod(month, selectPayCycleStartDay(state));
  return earliestDay !== null && earliestDay.date < period.start;
}

async function replaceRevisions(
  tables: Tables,
  transform: (revisions: SalaryRevision[]) => SalaryRevision[],
) {
  const revisions = transform(await tables.revisions.listAll()).map(validateRevision);
  await tables.revisions.clear();
  await tables.revisions.upsert(revisions);
}

/** Whether a change to `revision` could be meant for a month other than the current one. */
export function checkStartMonthRequired(revision: SalaryRevision): AppThunk<boolean> {
  return async (_dispatch, getState, { repository }) => {
    const currentMonth = selectCurrentMonth(getState());
    if (getStartMonth(revision) !== currentMonth) return true;
    return repository.read((tables) => hasAttendanceBefore(tables, getState(), currentMonth));
  };
}

export function addRevision(revision: SalaryRevision): AppThunk {
  return commitWrite('salary_settings_saved', (tables) =>
    tables.revisions.upsert([validateRevision(revision)]),
  );
}

export function saveEditFromMonth(edit: RevisionEdit, startMonth: IsoMonth): AppThunk {
  return (dispatch, getState) =>
    dispatch(
      commitWrite('salary_settings_saved', async (tables) => {
        const hasEarlierAttendance = await hasAttendanceBefore(tables, getState(), startMonth);
        await replaceRevisions(tables, (revisions) =>
          reviseFromMonth(revisions, edit, startMonth, hasEarlierAttendance),
        );
      }),
    );
}

/** Changes one revision for all of its months, and no other revision. */
export function correctRevision({ effectiveFrom, changes }: RevisionEdit): AppThunk {
  return commitWrite('salary_settings_saved', (tables) =>
    replaceRevisions(tables, (revisions) =>
      revisions.map((revision) =>
        revision.effectiveFrom === effectiveFrom ? applyChanges(revision, changes) : revision,
      ),
    ),
  );
}

export function moveRevision(revision: SalaryRevision, startMonth: IsoMonth): AppThunk {
  return commitWrite('salary_settings_saved', async (tables) => {
    const span = getRevisionSpan(await tables.revisions.listAll(), revision);
    if (findStartMonthConflict(span, startMonth)) {
      throw new Error('startMonth must be between the starts of the adjacent revisions');
    }
    const effectiveFrom = getDateInMonth(startMonth, 1);
    await tables.revisions.delete([revision.effectiveFrom]);
    await tables.revisions.upsert([validateRevision({ ...revision, effectiveFrom })]);
  });
}

export function deleteRevision({ effectiveFrom }: SalaryRevision): AppThunk {
  return commitWrite('revision_deleted', (tables) => tables.revisions.delete([effectiveFrom]));
}
