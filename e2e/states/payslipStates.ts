import { pressOnSalary } from './salaryStates';

const openDecemberCheck = pressOnSalary('monthPicker.previousMonth', 'payslip.invitationTitle');

/** `optionalFigures` has the translation keys of the fields as its keys. */
function saveFigures(net, optionalFigures = {}) {
  return async (app) => {
    await openDecemberCheck(app);
    await app.pressButton(app.t('payslip.figures.showMore'));
    for (const [labelKey, value] of Object.entries({ 'pay.net': net, ...optionalFigures })) {
      await app.fillField(app.t(labelKey), String(value));
    }
    await app.pressButton(app.t('payslip.compare'));
  };
}

const query = { scenario: 'demo' };
/** The demo's estimate for December, in currency units. */
const ESTIMATED_NET = 34_775;

export const payslipStates = [
  { name: 'payslip-empty', query, open: openDecemberCheck },
  {
    name: 'payslip-all-lines',
    query,
    open: pressOnSalary('payslip.title', 'payslip.figures.showMore'),
  },
  {
    name: 'payslip-overtime',
    query,
    open: saveFigures(ESTIMATED_NET - 600, { 'pay.payableDays': 26.5, 'pay.overtime': 975 }),
  },
  { name: 'payslip-several-causes', query, open: saveFigures(ESTIMATED_NET + 600) },
  { name: 'payslip-day-rate', query, open: saveFigures(ESTIMATED_NET + 60) },
  { name: 'payslip-no-cause', query, open: saveFigures(ESTIMATED_NET - 777) },
  { name: 'payslip-match', query, open: saveFigures(ESTIMATED_NET) },
  {
    name: 'payslip-lines-differ',
    query,
    open: saveFigures(ESTIMATED_NET, { 'salary.basic': 20_000 }),
  },
  {
    name: 'payslip-extreme',
    query: { scenario: 'extreme' },
    open: saveFigures(99_999_998.99, { 'pay.pf': 100 }),
  },
  { name: 'payslip-error', query, open: saveFigures('1.2.3') },
  {
    name: 'payslip-write-failed',
    query: { ...query, fail: 'write' },
    open: saveFigures(ESTIMATED_NET),
  },
  {
    name: 'salary-payslip-result',
    query,
    async open(app) {
      await saveFigures(ESTIMATED_NET - 1_600)(app);
      await app.pressButton(app.t('common.done'));
    },
  },
];
