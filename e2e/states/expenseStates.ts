/** Opens Expenses, then presses the button that each translation key names. */
function openExpenses(...buttonKeys) {
  return async (app) => {
    await app.pressButton(app.t('home.expenses'));
    for (const key of buttonKeys) await app.pressButton(app.t(key));
  };
}

async function filterByRent(app) {
  await openExpenses()(app);
  await app.pressControl('checkbox', app.t('starterCategories.rent'));
}

function waitForSheetToClose(app) {
  return app.page.getByRole('dialog', { includeHidden: true }).waitFor({ state: 'detached' });
}

const demo = { scenario: 'demo' };
const skipped = { scenario: 'skipped' };
const extreme = { scenario: 'extreme' };

export const expenseStates = [
  { name: 'expenses', query: demo, open: openExpenses() },
  { name: 'expenses-empty', query: skipped, open: openExpenses() },
  { name: 'expenses-extreme', query: extreme, open: openExpenses() },
  { name: 'expenses-loading', query: { ...demo, fail: 'slowLoad' }, open: openExpenses() },
  { name: 'expenses-load-failed', query: { ...demo, fail: 'load' }, open: openExpenses() },
  { name: 'expenses-category-filter', query: demo, open: filterByRent },
  {
    name: 'expenses-no-matches',
    query: demo,
    async open(app) {
      await filterByRent(app);
      await app.pressControl('radio', app.t('expenseKind.work'));
    },
  },
  {
    name: 'expenses-all-categories',
    query: extreme,
    async open(app) {
      await openExpenses()(app);
      await app.page.locator('[aria-expanded=false]').click();
    },
  },
  {
    name: 'expenses-tapped-month',
    query: demo,
    async open(app) {
      await openExpenses()(app);
      await app.pressControl('radio', app.formatMonth('2026-11'));
    },
  },
  {
    name: 'expenses-income-only',
    query: skipped,
    async open(app) {
      await openExpenses('income.add')(app);
      await app.fillField(app.t('common.amount'), '18500');
      await app.pressButton(app.t('common.save'));
      await waitForSheetToClose(app);
    },
  },
  {
    name: 'expense-form',
    query: demo,
    async open(app) {
      await openExpenses('expenses.add')(app);
      await app.fillField(app.t('common.amount'), '340');
    },
  },
  {
    name: 'expense-form-error',
    query: skipped,
    open: openExpenses('expenses.add', 'expenseForm.save'),
  },
  {
    name: 'expense-form-extreme',
    query: extreme,
    async open(app) {
      await openExpenses()(app);
      await app.pressButton('Month-end dispatch');
    },
  },
  { name: 'income-form', query: skipped, open: openExpenses('income.add') },
  { name: 'income-list', query: extreme, open: openExpenses('income.title') },
  { name: 'categories', query: demo, open: openExpenses('categories.title') },
  { name: 'categories-extreme', query: extreme, open: openExpenses('categories.title') },
  {
    name: 'categories-archived',
    query: demo,
    async open(app) {
      await openExpenses('categories.title', 'starterCategories.food', 'categories.remove')(app);
      await waitForSheetToClose(app);
    },
  },
  {
    name: 'category-form',
    query: demo,
    open: openExpenses('categories.title', 'starterCategories.food'),
  },
  {
    name: 'category-form-duplicate',
    query: skipped,
    async open(app) {
      await openExpenses('categories.title', 'categories.new')(app);
      await app.fillField(app.t('common.name'), app.t('starterCategories.food'));
      await app.pressButton(app.t('common.save'));
    },
  },
];
