import type { IsoDate } from './fieldSchemas';
import type { PayComponent } from './PayComponent';
import type { SalaryProfile } from './SalaryProfile';

/** The pay terms in force from one month until the next revision. */
export interface SalaryRevision {
  /** The first day of a month. It identifies the revision. */
  effectiveFrom: IsoDate;
  profile: SalaryProfile;
  components: PayComponent[];
}
