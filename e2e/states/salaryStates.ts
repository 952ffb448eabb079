/** Opens the Salary tab, then presses the buttons that have these translation keys. */
export function pressOnSalary(...labelKeys) {
  return async (app) => {
    await app.openTab('Salary');
    for (const labelKey of labelKeys) await app.pressButton(app.t(labelKey));
  };
}

function scrollToSection(titleKey) {
  return async (app) => {
    await app.openTab('Salary');
    const heading = app.page.getByRole('heading', { name: app.t(titleKey), exact: true });
    await heading.evaluate((element) => element.scrollIntoView());
  };
}

function saveAdvance(amountText) {
  return async (app) => {
    await pressOnSalary('adjustment.add.deduction', 'adjustment.suggestions.advance')(app);
    await app.fillField(app.t('common.amount'), amountText);
    await app.pressButton(app.t('common.save'));
  };
}

async function openUnloadedMonth(app) {
  await app.openTab('Salary');
  await app.pressButton(app.t('monthPicker.open', { month: app.formatMonth('2027-01') }));
  await app.page.getByRole('dialog').getByLabel(app.formatMonth('2027-06')).click();
}

const query = { scenario: 'demo' };
const openSalary = pressOnSalary();
const openGuide = pressOnSalary('salary.bannerLabel');
const openPreviousMonth = pressOnSalary('monthPicker.previousMonth');

export const salaryStates = [
  { name: 'salary', query, open: openSalary },
  { name: 'salary-deductions', query, open: scrollToSection('pay.deductions') },
  {
    name: 'salary-days',
    query: { scenario: 'employerRules' },
    open: scrollToSection('salary.days.title'),
  },
  { name: 'salary-day-rate-basis', query: { scenario: 'employerRules' }, open: openSalary },
  { name: 'salary-past-month', query, open: openPreviousMonth },
  { name: 'salary-future-month', query, open: pressOnSalary('monthPicker.nextMonth') },
  { name: 'salary-first-use', query: { scenario: 'empty' }, open: openSalary },
  { name: 'salary-no-estimate', query: { scenario: 'empty' }, open: openPreviousMonth },
  { name: 'salary-not-set-up', query: { scenario: 'skipped' }, open: openSalary },
  { name: 'salary-fixed-pay', query: { scenario: 'fixedPay' }, open: openSalary },
  { name: 'salary-pay-cycle', query: { scenario: 'payCycle' }, open: openSalary },
  { name: 'salary-extreme', query: { scenario: 'extreme' }, open: openSalary },
  {
    name: 'salary-extreme-deductions',
    query: { scenario: 'extreme' },
    open: scrollToSection('pay.deductions'),
  },
  { name: 'salary-loading', query: { ...query, fail: 'slowLoad' }, open: openUnloadedMonth },
  { name: 'salary-load-failed', query: { ...query, fail: 'load' }, open: openPreviousMonth },
  { name: 'salary-guide', query: { scenario: 'employerRules' }, open: openGuide },
  { name: 'salary-guide-not-set-up', query: { scenario: 'skipped' }, open: openGuide },
  {
    name: 'salary-zero-floor',
    query,
    async open(app) {
      await saveAdvance('50000')(app);
      await app.page.getByRole('dialog').waitFor({ state: 'detached' });
      await app.page
        .getByRole('button', { name: app.t('monthPicker.nextMonth') })
        .scrollIntoViewIfNeeded();
    },
  },
  { name: 'adjustment-add', query, open: pressOnSalary('adjustment.add.allowance') },
  {
    name: 'adjustment-edit',
    query: { scenario: 'extreme' },
    open: pressOnSalary('adjustment.rowHint'),
  },
  { name: 'adjustment-error', query, open: saveAdvance('1.2.3') },
  { name: 'adjustment-write-failed', query: { ...query, fail: 'write' }, open: saveAdvance('500') },
  {
    name: 'salary-marked-before-joining',
    query: { scenario: 'demo' },
    async open(app) {
      await app.openTab('Salary');
      await app.pressButton(app.t('salary.bannerLabel'));
      await app.pressButton(app.t('estimateGuide.openEmployerRules'));
      await app.pressButton(app.t('common.notSet'));
      await app.pressButton(app.t('common.done'));
      await app.pressButton(app.t('common.save'));
      await app.page
        .getByRole('dialog')
        .getByRole('button', { name: app.t('common.save') })
        .click();
      await app.page.getByText(app.t('salary.markedBeforeJoining')).waitFor();
    },
  },
];
