const openSetup = (app) => app.pressButton(app.t('welcome.continue'));

export const firstRunStates = [
  { name: 'welcome', query: {} },
  {
    name: 'setup',
    query: {},
    async open(app) {
      await openSetup(app);
      await app.fillField(app.t('payProfile.otRate'), '150');
      await app.fillField(app.t('payProfile.basicMonthly'), '30000');
    },
  },
  {
    name: 'setup-daily',
    query: {},
    async open(app) {
      await openSetup(app);
      await app.pressControl('radio', app.t('payProfile.modeHints.daily'));
      await app.fillField(app.t('payProfile.dailyRate'), '800');
    },
  },
  {
    name: 'setup-errors',
    query: {},
    async open(app) {
      await openSetup(app);
      await app.fillField(app.t('payProfile.otRate'), '1.2.3');
      await app.pressButton(app.t('setup.save'));
    },
  },
];
