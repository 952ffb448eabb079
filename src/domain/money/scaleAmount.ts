import Big from 'big.js';
import type { MinorUnits } from '../../models/fieldSchemas';

export type Rounding = 'nearestMinorUnit' | 'nearestUnit' | 'nextUnit';

// Amounts are in minor units, so a whole currency unit is at decimal place -2.
const ROUNDING_ARGUMENTS: Record<Rounding, [decimalPlaces: number, mode: Big.RoundingMode]> = {
  nearestMinorUnit: [0, Big.roundHalfUp],
  nearestUnit: [-2, Big.roundHalfUp],
  nextUnit: [-2, Big.roundUp],
};

/** `amount × multiplier ÷ divisor`, rounded once. The product can exceed 2^53. */
export function scaleAmount(
  amount: MinorUnits,
  multiplier: number,
  divisor = 1,
  rounding: Rounding = 'nearestMinorUnit',
): MinorUnits {
  return new Big(amount)
    .times(multiplier)
    .div(divisor)
    .round(...ROUNDING_ARGUMENTS[rounding])
    .toNumber();
}

export function calculatePercentage(
  amount: MinorUnits,
  percent: number,
  rounding?: Rounding,
): MinorUnits {
  return scaleAmount(amount, percent, 100, rounding);
}
