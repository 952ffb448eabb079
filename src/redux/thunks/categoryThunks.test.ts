import { buildCategory } from '../../../test/builders';
import { createTestStore } from '../../../test/createTestStore';
import { selectCategories } from '../selectors/configurationSelectors';
import { removeCategory, saveCategory } from './categoryThunks';

const buildDraft = (name) => buildCategory({ id: undefined, name });

test('returns the id that the database assigns', async () => {
  const deletedCategory = buildCategory({ id: 5, name: 'Rent' });
  const categories = [buildCategory(), deletedCategory];
  const { store } = await createTestStore({ records: { categories } });
  await store.dispatch(removeCategory(deletedCategory));

  expect(await store.dispatch(saveCategory(buildDraft('Pets')))).toBe(6);
});

test.each([false, true])('rejects the name of a category with archived: %s', async (archived) => {
  const categories = [buildCategory({ name: 'Caf\u00E9', archived })];
  const { store } = await createTestStore({ records: { categories } });

  const result = store.dispatch(saveCategory(buildDraft(' CAFE\u0301 ')));

  await expect(result).rejects.toThrow('category.name duplicates the name of category 1');
});

test('stores one of two concurrent categories with the same name', async () => {
  const { store } = await createTestStore({ records: { categories: [] } });

  await Promise.allSettled([
    store.dispatch(saveCategory(buildDraft('Pets'))),
    store.dispatch(saveCategory(buildDraft('pets'))),
  ]);

  expect(selectCategories(store.getState())).toMatchObject([{ name: 'Pets' }]);
});

test('rejects a name of 31 characters', async () => {
  const { store } = await createTestStore({ records: {} });

  const result = store.dispatch(saveCategory(buildDraft('x'.repeat(31))));

  await expect(result).rejects.toThrow(/too_big/);
});
