import type { MinorUnits } from '../../models/fieldSchemas';
import type { PayComponent } from '../../models/PayComponent';
import { calculatePercentage, scaleAmount } from '../money/scaleAmount';
import type { PaidFraction, SalaryLine } from './SalaryBreakdown';

function calculateComponentLine(
  component: PayComponent,
  earnedBasic: MinorUnits,
  { paidDayCount, divisor }: PaidFraction,
): SalaryLine {
  const { id, name } = component;
  if (component.calc === 'percentBasic') {
    const { percent } = component;
    return {
      type: 'percentComponent',
      id,
      name,
      percent,
      amount: calculatePercentage(earnedBasic, percent),
    };
  }
  if (component.kind === 'allowance' && component.prorated && paidDayCount < divisor) {
    const fullAmount = component.amount;
    const amount = scaleAmount(fullAmount, paidDayCount, divisor);
    return { type: 'proratedComponent', id, name, fullAmount, paidDayCount, divisor, amount };
  }
  return { type: 'fixedComponent', id, name, amount: component.amount };
}

/** One line for each active component, in the user's order. */
export function calculateComponentLines(
  components: PayComponent[],
  earnedBasic: MinorUnits,
  paidFraction: PaidFraction,
): SalaryLine[] {
  return components
    .filter((component) => component.active)
    .sort((first, second) => first.sort - second.sort || first.id - second.id)
    .map((component) => calculateComponentLine(component, earnedBasic, paidFraction));
}
