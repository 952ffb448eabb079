import { screen } from '@testing-library/react-native';
import { FOOD, openExpenses, TRAVEL } from '../actions/expenseActions';
import { fillField, openTab, pressButton, pressControl } from '../actions/userActions';
import { buildExpense } from '../builders';
import { listStoredRecords } from '../queries/listStoredRecords';
import { launchApp, renderApp } from '../renderApp';

async function openCategories(records) {
  const services = await openExpenses(records);
  await pressButton('Categories');
  return services;
}

async function skipSetup() {
  const services = await renderApp();
  await pressButton('Continue');
  await pressButton('Skip');
  return services;
}

async function addCategory(name) {
  await pressButton('New category');
  await fillField('Name', name);
  await pressButton('Save');
}

async function removeCategory(name) {
  await pressButton(name);
  await pressButton('Remove');
}

describe('starter categories', () => {
  test('creates eight on first run', async () => {
    const services = await skipSetup();

    const categories = await listStoredRecords(services, 'categories');

    expect(categories.map(({ name }) => name).join(', ')).toBe(
      'Food, Travel, Rent, Bills, Shopping, Health, Family, Other',
    );
  });

  test('does not create a deleted one again on the next launch', async () => {
    const services = await skipSetup();
    await openTab('Settings');
    await pressButton(/^Categories/);
    await removeCategory('Rent');

    screen.unmount();
    await launchApp(services);

    expect(await listStoredRecords(services, 'categories')).toHaveLength(7);
  });
});

describe('editing', () => {
  test('adds a category with a colour that is not in use', async () => {
    const services = await openCategories({ categories: [FOOD] });

    await addCategory(' Pets ');

    expect(await listStoredRecords(services, 'categories')).toEqual([
      FOOD,
      { id: 2, name: 'Pets', color: '#0D9488', icon: 'other', archived: false },
    ]);
  });

  test('changes the name, colour and icon', async () => {
    const services = await openCategories({ categories: [FOOD] });
    await pressButton('Food');

    await fillField('Name', 'Tea');
    await pressControl('radio', 'Brown');
    await pressControl('radio', 'Cup');
    await pressButton('Save');

    expect(await listStoredRecords(services, 'categories')).toEqual([
      { id: 1, name: 'Tea', color: '#92400E', icon: 'coffee', archived: false },
    ]);
  });

  test('offers the colour that a category has from a backup', async () => {
    await openCategories({ categories: [{ ...FOOD, color: '#abcdef' }] });

    await pressButton('Food');

    expect(screen.getByRole('radio', { name: 'Original colour' })).toBeChecked();
  });

  test('lets a category change the case of its own name', async () => {
    await openCategories();
    await pressButton('Food');

    await fillField('Name', 'FOOD');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'FOOD' })).toBeOnTheScreen();
  });

  test('accepts a name of 30 characters', async () => {
    await openCategories();

    await addCategory('x'.repeat(30));

    expect(screen.getByRole('button', { name: 'x'.repeat(30) })).toBeOnTheScreen();
  });

  test.each([
    [' fOOD ', 'You already have a category with this name'],
    ['travel', /^An archived category has this name/],
    ['x'.repeat(31), 'Too long. The character limit is 30'],
    ['  ', 'Fill in this field'],
  ])('refuses the name "%s"', async (name, expectedError) => {
    await openCategories({ categories: [FOOD, { ...TRAVEL, archived: true }] });

    await addCategory(name);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  });
});

describe('removing', () => {
  const expenses = [buildExpense({ categoryId: FOOD.id, amount: 100_00 })];

  test('deletes a category without expenses', async () => {
    const services = await openCategories({ expenses });

    await removeCategory('Travel');

    expect(await listStoredRecords(services, 'categories')).toEqual([FOOD]);
  });

  test('archives a category with expenses', async () => {
    const services = await openCategories({ expenses });

    await removeCategory('Food');

    expect(await listStoredRecords(services, 'categories')).toEqual([
      { ...FOOD, archived: true },
      TRAVEL,
    ]);
  });

  test('keeps an archived category in the list, the pie and the total', async () => {
    await openCategories({ expenses });
    await removeCategory('Food');

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Food, ₹100.00' })).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Food, ₹100, 100%' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: '1 expense, ₹100.00' })).toBeOnTheScreen();
  });

  test.each(['Food', 'Travel'])('brings %s back on Undo', async (name) => {
    const services = await openCategories({ expenses });
    await removeCategory(name);

    await pressButton('Undo');

    expect(await listStoredRecords(services, 'categories')).toEqual([FOOD, TRAVEL]);
  });

  test('restores an archived category', async () => {
    const services = await openCategories({ categories: [{ ...FOOD, archived: true }] });

    await pressButton('Restore Food');

    expect(await listStoredRecords(services, 'categories')).toEqual([FOOD]);
  });

  test('says what to do when the last category is removed', async () => {
    await openCategories({ categories: [FOOD] });

    await removeCategory('Food');

    expect(screen.getByText('Each expense needs a category. Add one to start.')).toBeOnTheScreen();
  });
});
