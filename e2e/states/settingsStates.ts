function openSettingsRow(titleKey) {
  return async (app) => {
    await app.openTab('Settings');
    await app.pressButton(app.t(titleKey));
  };
}

const query = { scenario: 'demo' };

export const settingsStates = [
  { name: 'settings', query, open: (app) => app.openTab('Settings') },
  { name: 'settings-language', query, open: openSettingsRow('settings.language') },
  { name: 'settings-currency', query, open: openSettingsRow('settings.currency') },
  { name: 'settings-date-format', query, open: openSettingsRow('settings.dateFormat') },
  { name: 'settings-appearance', query, open: openSettingsRow('settings.appearance') },
  { name: 'about', query, open: openSettingsRow('settings.about') },
  {
    name: 'settings-custom-currency-error',
    query,
    async open(app) {
      await openSettingsRow('settings.currency')(app);
      await app.pressControl('radio', app.t('currency.custom'));
      await app.fillField(app.t('currency.symbol'), 'R2');
      await app.pressButton(app.t('common.save'));
    },
  },
  {
    name: 'settings-restart',
    query,
    async open(app) {
      await openSettingsRow('settings.language')(app);
      await app.pressControl('radio', app.direction === 'rtl' ? 'English' : 'العربية');
    },
  },
];
