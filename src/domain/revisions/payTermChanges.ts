import isEqual from 'fast-deep-equal';
import type { PayComponent } from '../../models/PayComponent';
import { salaryProfileSchema, type SalaryProfile } from '../../models/SalaryProfile';
import type { SalaryRevision } from '../../models/SalaryRevision';
import { isAlternateOffOnWeeklyOff } from './alternateOffs';
import { getRateField } from './getRateField';
import { upsertComponents } from './payComponents';
import type { PayTerms } from './PayTerms';

/** What an edit changed. Applying it leaves every other field and component as stored. */
export interface PayTermChanges {
  profile: Partial<SalaryProfile>;
  /** Added or edited. */
  savedComponents: PayComponent[];
  deletedComponentIds: number[];
}

const PROFILE_FIELDS = salaryProfileSchema.keyof().options;

function listChangedComponentIds(changes: PayTermChanges): number[] {
  return [...changes.savedComponents.map(({ id }) => id), ...changes.deletedComponentIds];
}

export function listChangedFields(before: SalaryProfile, after: SalaryProfile) {
  return PROFILE_FIELDS.filter((field) => !isEqual(before[field], after[field]));
}

export function diffPayTerms(before: PayTerms, after: PayTerms): PayTermChanges {
  const changedFields = listChangedFields(before.profile, after.profile);
  // Another revision may have no rate for the new mode.
  if (changedFields.includes('mode')) changedFields.push(getRateField(after.profile.mode));
  const remainingIds = after.components.map(({ id }) => id);
  return {
    profile: Object.fromEntries(changedFields.map((field) => [field, after.profile[field]])),
    savedComponents: after.components.filter(
      (component) => !before.components.some((stored) => isEqual(stored, component)),
    ),
    deletedComponentIds: before.components
      .map(({ id }) => id)
      .filter((id) => !remainingIds.includes(id)),
  };
}

export function hasChanges(changes: PayTermChanges): boolean {
  return Object.keys(changes.profile).length > 0 || listChangedComponentIds(changes).length > 0;
}

/** `changes` without the fields and components that `otherChanges` also has. */
export function omitChanges(changes: PayTermChanges, otherChanges: PayTermChanges): PayTermChanges {
  const omittedIds = listChangedComponentIds(otherChanges);
  return {
    profile: Object.fromEntries(
      Object.entries(changes.profile).filter(([field]) => !(field in otherChanges.profile)),
    ),
    savedComponents: changes.savedComponents.filter(({ id }) => !omittedIds.includes(id)),
    deletedComponentIds: changes.deletedComponentIds.filter((id) => !omittedIds.includes(id)),
  };
}

/** A weekly off replaces an alternate off on the same weekday. */
export function applyChanges(revision: SalaryRevision, changes: PayTermChanges): SalaryRevision {
  const profile = { ...revision.profile, ...changes.profile };
  const keptComponents = revision.components.filter(
    ({ id }) => !changes.deletedComponentIds.includes(id),
  );
  return {
    effectiveFrom: revision.effectiveFrom,
    profile: isAlternateOffOnWeeklyOff(profile)
      ? { ...profile, alternateOffDayRule: null }
      : profile,
    components: upsertComponents(keptComponents, changes.savedComponents),
  };
}
