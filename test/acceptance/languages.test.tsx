import { screen } from '@testing-library/react-native';
import { openTab, pressButton, pressControl } from '../actions/userActions';
import { createFakeLayoutDirection } from '../fakes/createFakeLayoutDirection';
import { listStoredRecords } from '../queries/listStoredRecords';
import { launchApp, renderApp } from '../renderApp';

async function chooseLanguage(name) {
  const services = await renderApp({ records: {} });
  await openTab('Settings');
  await pressButton('Language, English');
  await pressControl('radio', name);
  return services;
}

async function switchToArabic() {
  const services = await chooseLanguage('العربية');
  await pressButton('Switch and restart');
  return services;
}

test('acceptance check 11: Arabic translates the interface', async () => {
  await switchToArabic();

  expect(screen.getByRole('heading', { name: 'الإعدادات' })).toBeOnTheScreen();
});

test('acceptance check 11: Arabic mirrors the interface', async () => {
  await switchToArabic();

  expect(screen.getByTestId('directionRoot')).toHaveStyle({ direction: 'rtl' });
});

test('says that Arabic needs a restart before switching', async () => {
  await chooseLanguage('العربية');

  expect(screen.getByText(/Dayworth will restart once/)).toBeOnTheScreen();
});

test('restarts once with the native direction set to right-to-left', async () => {
  const { layoutDirection } = await switchToArabic();

  expect(layoutDirection).toMatchObject({ restartCount: 1, nextNativeDirection: 'rtl' });
});

test('does not restart again if the restart left the native direction unchanged', async () => {
  const services = await switchToArabic();

  screen.unmount();
  await launchApp(services);

  expect(services.layoutDirection.restartCount).toBe(1);
});

test('switches English on a right-to-left phone to left-to-right', async () => {
  const { layoutDirection } = await renderApp({
    records: {},
    layoutDirection: createFakeLayoutDirection('rtl'),
  });

  expect(layoutDirection).toMatchObject({ restartCount: 1, nextNativeDirection: 'ltr' });
});

test('switches to German without a restart', async () => {
  const { layoutDirection } = await chooseLanguage('Deutsch');

  expect(screen.getByRole('button', { name: 'Sprache, Deutsch' })).toBeOnTheScreen();
  expect(layoutDirection.restartCount).toBe(0);
});

test('names the starter categories in the language chosen at first run', async () => {
  const services = await renderApp();
  await pressButton('Language, English');
  await pressControl('radio', 'Deutsch');
  await pressButton('Weiter');

  await pressButton('Später');

  const categories = await listStoredRecords(services, 'categories');
  expect(categories.map(({ name }) => name)).toContain('Miete');
});
