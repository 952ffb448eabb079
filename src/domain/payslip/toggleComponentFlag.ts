import type { PayComponent } from '../../models/PayComponent';
import { calculateSalary } from '../salary/calculateSalary';
import type { SalaryInput } from '../salary/SalaryInput';
import type { Candidate, ComponentFlag } from './PayslipCause';

export function toggleComponentFlag(
  input: SalaryInput,
  component: PayComponent,
  flag: ComponentFlag,
): Candidate {
  const { id, name } = component;
  const isEnabled = !component[flag];
  const components = input.components.map((other) =>
    other.id === id ? { ...other, [flag]: isEnabled } : other,
  );
  return {
    cause: { type: 'component', id, name, flag, isEnabled },
    breakdown: calculateSalary({ ...input, components }),
  };
}
