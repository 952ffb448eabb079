import { groupBy } from '../../domain/collections/groupBy';
import type { IsoDate } from '../../models/fieldSchemas';
import type { PayComponent } from '../../models/PayComponent';
import { salaryProfileSchema, type SalaryProfile } from '../../models/SalaryProfile';
import type { SalaryRevision } from '../../models/SalaryRevision';
import type { Table } from '../../services/Repository';
import type { SqlConnection } from './SqlConnection';
import { SqlTable, type TableDefinition } from './SqlTable';

type ProfileRow = SalaryProfile & { effectiveFrom: IsoDate };
/** `value` is minor units or a percentage, according to `calc`. */
type ComponentRow = Omit<PayComponent, 'amount' | 'percent'> & {
  effectiveFrom: IsoDate;
  value: number;
};

const PROFILE_TABLE: TableDefinition<ProfileRow> = {
  name: 'salary_profiles',
  key: 'effectiveFrom',
  columns: ['effectiveFrom', ...salaryProfileSchema.keyof().options],
  booleanColumns: ['paidLeave', 'pfEnabled', 'esicEnabled', 'contributionRoundingEnabled'],
  jsonColumns: ['weeklyOffs', 'alternateOffDayRule'],
};

const COMPONENT_TABLE: TableDefinition<ComponentRow> = {
  name: 'pay_components',
  key: 'effectiveFrom, id',
  columns: [
    'effectiveFrom',
    'id',
    'sort',
    'kind',
    'name',
    'calc',
    'value',
    'active',
    'prorated',
    'includedInPfWage',
  ],
  booleanColumns: ['active', 'prorated', 'includedInPfWage'],
};

function encodeComponents({ effectiveFrom, components }: SalaryRevision): ComponentRow[] {
  return components.map((component) => ({
    ...component,
    effectiveFrom,
    value: component.calc === 'fixed' ? component.amount : component.percent,
  }));
}

function decodeComponent({ effectiveFrom, calc, value, ...fields }: ComponentRow): PayComponent {
  return calc === 'fixed'
    ? { ...fields, calc, amount: value }
    : { ...fields, calc, percent: value };
}

/** A revision is one profile row and its component rows, which are deleted by cascade. */
export function createRevisionTable(connection: SqlConnection): Table<SalaryRevision, IsoDate> {
  const profiles = new SqlTable<ProfileRow, IsoDate>(connection, PROFILE_TABLE);
  const components = new SqlTable<ComponentRow, never>(connection, COMPONENT_TABLE);

  return {
    async listAll() {
      const profileRows = await profiles.listAll();
      const componentRows = await components.listAll();
      componentRows.sort((first, second) => first.sort - second.sort);
      const rowsByRevision = groupBy(componentRows, (row) => row.effectiveFrom);
      return profileRows.map(({ effectiveFrom, ...profile }) => ({
        effectiveFrom,
        profile,
        components: rowsByRevision.get(effectiveFrom)?.map(decodeComponent) ?? [],
      }));
    },
    async upsert(revisions) {
      await profiles.delete(revisions.map(({ effectiveFrom }) => effectiveFrom));
      await profiles.upsert(
        revisions.map(({ effectiveFrom, profile }) => ({ ...profile, effectiveFrom })),
      );
      await components.upsert(revisions.flatMap(encodeComponents));
    },
    countAll: () => profiles.countAll(),
    delete: (keys) => profiles.delete(keys),
    clear: () => profiles.clear(),
  };
}
