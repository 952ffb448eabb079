import { buildCategory, buildSalaryProfile } from '../../../test/builders';
import { createTestStore } from '../../../test/createTestStore';
import { selectCategories, selectIsFirstRun } from '../selectors/configurationSelectors';
import { loadRecords } from './loadRecords';
import { finishSetup } from './setupThunks';

test('stores the settings suggested from the device', async () => {
  const { store, services } = await createTestStore({
    deviceLocale: { languageCodes: ['de'], regionCode: 'DE', currencySymbol: '€' },
  });

  await store.dispatch(finishSetup(null, []));

  const settings = await services.repository.read((tables) => tables.settings.get());
  expect(settings).toMatchObject({ language: 'de', currency: '€' });
});

test('creates the starter categories only once', async () => {
  const { store } = await createTestStore();
  await store.dispatch(finishSetup(null, [buildCategory({ name: 'Food' })]));

  await store.dispatch(finishSetup(null, [buildCategory({ name: 'Essen' })]));

  expect(selectCategories(store.getState())).toMatchObject([{ name: 'Food' }]);
});

test('stores nothing if the profile is invalid', async () => {
  const { store } = await createTestStore();
  const profile = buildSalaryProfile({ basicMonthly: -1 });

  await expect(store.dispatch(finishSetup(profile, [buildCategory()]))).rejects.toThrow(
    'basicMonthly',
  );

  await store.dispatch(loadRecords());
  expect(selectCategories(store.getState())).toEqual([]);
  expect(selectIsFirstRun(store.getState())).toBe(true);
});
