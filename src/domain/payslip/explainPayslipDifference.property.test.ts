import fc from 'fast-check';
import {
  CAUSE_PARAMETERS,
  causeArbitrary,
  monthArbitrary,
} from '../../../test/arbitraries/payslipArbitraries';
import { buildPayslip } from '../../../test/builders';
import { calculateWithCause } from '../../../test/calculateWithCause';
import { calculateSalary } from '../salary/calculateSalary';
import { explainPayslipDifference } from './explainPayslipDifference';

const SEED = 2027;
const AMOUNT_LINES = ['net', 'earnedBasic', 'otPay', 'gross', 'pf', 'esic'];

const isWithinOneUnit = (first, second) => Math.abs(first - second) <= 1_00;

function listShownCauses(input, figures) {
  return explainPayslipDifference(
    input,
    buildPayslip({ month: input.month, ...figures }),
  ).causeGroups.flat();
}

/** Whether `cause` is the one that gave `payslip`, or in its group: all their amounts agree. */
function givesSameAmounts(input, cause, payslip) {
  const figures = calculateWithCause(input, cause);
  return AMOUNT_LINES.every((line) => isWithinOneUnit(figures[line], payslip[line]));
}

/** Months in which one injected cause moves the net by more than one unit. */
const trials = fc
  .sample(fc.tuple(monthArbitrary, causeArbitrary), { seed: SEED, numRuns: 4000, unbiased: true })
  .map(([input, cause]) => ({ input, cause, payslip: calculateWithCause(input, cause) }))
  .filter(({ input, payslip }) => !isWithinOneUnit(payslip.net, calculateSalary(input).net));

test('the generated months cover each type of cause', () => {
  const injectedTypes = new Set(trials.map(({ cause }) => cause.type));

  expect(injectedTypes).toEqual(new Set(Object.keys(CAUSE_PARAMETERS)));
});

test('shows the injected cause or its group in at least 95% of months, from the net alone', () => {
  const foundTrials = trials.filter(({ input, payslip }) =>
    listShownCauses(input, { net: payslip.net }).some((cause) =>
      givesSameAmounts(input, cause, payslip),
    ),
  );

  expect(foundTrials.length / trials.length).toBeGreaterThanOrEqual(0.95);
});

test('never shows a cause that fails to reproduce the net', () => {
  const falseCauses = trials.flatMap(({ input, payslip: { net } }) =>
    listShownCauses(input, { net }).filter(
      (cause) => !isWithinOneUnit(calculateWithCause(input, cause).net, net),
    ),
  );

  expect(falseCauses).toEqual([]);
});

test('never shows a cause that contradicts an optional amount', () => {
  const falseCauses = trials.flatMap(({ input, payslip }) =>
    listShownCauses(input, { ...payslip, payableDayCount: null }).filter(
      (cause) => !givesSameAmounts(input, cause, payslip),
    ),
  );

  expect(falseCauses).toEqual([]);
});
