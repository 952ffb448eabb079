import {
  calculateFullMonth,
  calculateMissedDayMonth,
  type ExampleInput,
} from '../../../domain/revisions/payExamples';
import { upsertComponents } from '../../../domain/revisions/payComponents';
import type { Localization } from '../../../i18n/createLocalization';
import type { MinorUnits } from '../../../models/fieldSchemas';
import type { PayComponent } from '../../../models/PayComponent';

/** For each flag of `allowance`, an example that compares the flag on and off. */
export function describeAllowanceFlags(
  allowance: PayComponent,
  input: ExampleInput,
  { t, formatMoney }: Localization,
) {
  function calculateAllowance(prorated: boolean): MinorUnits {
    const components = [{ ...allowance, active: true, prorated }];
    return calculateMissedDayMonth({ ...input, components }).allowanceTotal;
  }

  function calculatePf(includedInPfWage: boolean): MinorUnits {
    const components = upsertComponents(input.components, [
      { ...allowance, active: true, includedInPfWage },
    ]);
    return calculateFullMonth({ ...input, components }).pf;
  }

  function describeFlag(
    key: 'payExamples.missedDay' | 'payComponents.pfExample',
    calculateAmount: (isOn: boolean) => MinorUnits,
  ): string {
    const amount = formatMoney(calculateAmount(true), { decimals: 'auto' });
    const otherAmount = formatMoney(calculateAmount(false), { decimals: 'auto' });
    return amount === otherAmount ? t('payExamples.noDifference') : t(key, { amount, otherAmount });
  }

  return {
    prorated: describeFlag('payExamples.missedDay', calculateAllowance),
    includedInPfWage: input.profile.pfEnabled
      ? describeFlag('payComponents.pfExample', calculatePf)
      : t('payComponents.pfOff'),
  };
}
