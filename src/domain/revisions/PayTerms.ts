import type { SalaryRevision } from '../../models/SalaryRevision';

/** A revision without its start month. */
export type PayTerms = Pick<SalaryRevision, 'profile' | 'components'>;
