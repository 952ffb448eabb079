import type { Adjustment } from '../../models/Adjustment';
import type { AttendanceMark } from '../../models/AttendanceDay';
import type { IsoDate, IsoMonth } from '../../models/fieldSchemas';
import type { PayComponent } from '../../models/PayComponent';
import type { SalaryProfile } from '../../models/SalaryProfile';

export interface SalaryInput {
  month: IsoMonth;
  today: IsoDate;
  payCycleStartDay: number;
  profile: SalaryProfile;
  components: PayComponent[];
  adjustments: Adjustment[];
  attendance: AttendanceMark[];
}
