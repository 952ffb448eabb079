async function openSalarySettings(app) {
  await app.openTab('Settings');
  await app.pressButton(app.t('settings.salarySettings'));
}

/** Opens Salary settings, then presses the button named by each translation key. */
function openThrough(...labelKeys) {
  return async (app) => {
    await openSalarySettings(app);
    for (const key of labelKeys) await app.pressButton(app.t(key));
  };
}

function openLatestRevision(actionKey) {
  return async (app) => {
    await openThrough('payHistory.title')(app);
    await app.pressButton(app.t('startMonth.from', { month: app.formatMonth('2026-10') }));
    if (actionKey) await app.pressButton(app.t(actionKey));
  };
}

function scrollToText(app, key) {
  const text = app.page.getByText(app.t(key), { exact: true }).last();
  return text.evaluate((element) => element.scrollIntoView());
}

function openAtText(key) {
  return async (app) => {
    await openSalarySettings(app);
    await scrollToText(app, key);
  };
}

async function submitRaise(app) {
  await openSalarySettings(app);
  await app.fillField(app.t('payProfile.basicMonthly'), '32000');
  await app.pressButton(app.t('common.save'));
}

const query = { scenario: 'demo' };
const extremeQuery = { scenario: 'extreme' };

export const salarySettingsStates = [
  { name: 'salary-settings', query, open: openSalarySettings },
  { name: 'salary-settings-first', query: { scenario: 'skipped' }, open: openSalarySettings },
  { name: 'salary-settings-start-month', query, open: submitRaise },
  {
    name: 'salary-settings-backdated',
    query,
    async open(app) {
      await submitRaise(app);
      await app.pressControl('radio', app.t('startMonth.anotherMonth'));
      await app.pressButton(app.t('monthPicker.previousYear'));
      await app.pressControl('radio', app.formatMonth('2026-11'));
    },
  },
  {
    name: 'salary-settings-write-failed',
    query: { scenario: 'empty', fail: 'write' },
    open: submitRaise,
  },
  {
    name: 'salary-settings-extreme',
    query: extremeQuery,
    open: openAtText('pay.allowances'),
  },
  {
    name: 'salary-settings-contributions',
    query,
    open: openAtText('contributions.title'),
  },
  {
    name: 'salary-settings-end',
    query,
    open: openAtText('contributions.esicBasis'),
  },
  {
    name: 'salary-settings-allowance',
    query,
    async open(app) {
      await openSalarySettings(app);
      await app.pressButton('Travel');
    },
  },
  {
    name: 'salary-settings-deduction-errors',
    query,
    open: openThrough('payComponents.deduction.add', 'common.done'),
  },
  { name: 'employer-rules', query, open: openThrough('employerRules.title') },
  { name: 'employer-rules-extreme', query: extremeQuery, open: openThrough('employerRules.title') },
  {
    name: 'employer-rules-off-days',
    query,
    async open(app) {
      await openThrough('employerRules.title')(app);
      await app.pressControl('switch', app.t('employerRules.alternateOffs'));
      await scrollToText(app, 'employerRules.alternateOffs');
    },
  },
  {
    name: 'employer-rules-pay-cycle',
    query,
    open: openThrough('employerRules.title', 'payCycle.calendarMonth'),
  },
  { name: 'pay-history', query, open: openThrough('payHistory.title') },
  { name: 'pay-history-entry', query, open: openLatestRevision() },
  { name: 'pay-history-entry-extreme', query: extremeQuery, open: openLatestRevision() },
  { name: 'pay-history-correct', query, open: openLatestRevision('payHistory.correct') },
  { name: 'pay-history-move', query, open: openLatestRevision('payHistory.move') },
  { name: 'pay-history-delete', query, open: openLatestRevision('common.delete') },
  {
    name: 'pay-history-empty',
    query: { scenario: 'empty' },
    open: openThrough('payHistory.title', 'payHistory.current', 'common.delete', 'common.delete'),
  },
];
