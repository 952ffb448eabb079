import { screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { useGreeting } from '../../src/pages/home/useGreeting';
import { MainTabs } from '../../src/routes/MainTabs';
import { RootStack } from '../../src/routes/RootStack';
import { SCREEN_NAMES } from '../../src/services/Telemetry';
import { confirmDeletion } from '../actions/backupActions';
import { openTab, pressButton, pressControl } from '../actions/userActions';
import { renderApp } from '../renderApp';

jest.mock('expo-splash-screen');
// Home calls this hook while rendering, so a test can make it throw.
jest.mock('../../src/pages/home/useGreeting');

beforeEach(() => useGreeting.mockReturnValue('Good morning'));

async function pressAnalyticsSwitch() {
  await openTab('Settings');
  await pressControl('switch', /^Anonymous analytics/);
}

describe('screen tracking', () => {
  test('reports the name of each screen that is opened, without its params', async () => {
    const { telemetry } = await renderApp({ records: {} });

    await openTab('Reports');
    await pressButton(/^Salary slip/);

    expect(telemetry.events).toEqual([
      { name: 'screen_viewed', screen: 'Home' },
      { name: 'screen_viewed', screen: 'Reports' },
      { name: 'screen_viewed', screen: 'ReportPreview' },
    ]);
  });

  test('has a screen name for every route', () => {
    const { FirstRun, Main } = RootStack.config.groups;
    const screens = { ...FirstRun.screens, ...Main.screens, ...MainTabs.config.screens };

    expect(new Set([...SCREEN_NAMES, 'Tabs'])).toEqual(new Set(Object.keys(screens)));
  });
});

describe('the analytics switch', () => {
  test('disables telemetry', async () => {
    const { telemetry } = await renderApp({ records: {} });

    await pressAnalyticsSwitch();

    expect(telemetry.isEnabled).toBe(false);
  });

  test('stores an opt-out in the flags', async () => {
    const { flagStore } = await renderApp({ records: {} });

    await pressAnalyticsSwitch();

    expect(await flagStore.read()).toMatchObject({ analyticsOptedOut: true });
  });

  test('stores an opt-out in the settings', async () => {
    const { repository } = await renderApp({ records: {} });

    await pressAnalyticsSwitch();

    expect(await repository.read((tables) => tables.settings.get())).toMatchObject({
      analyticsEnabled: false,
    });
  });

  test('enables telemetry again', async () => {
    const { telemetry } = await renderApp({
      records: { settings: { analyticsEnabled: false } },
      flags: { analyticsOptedOut: true },
    });

    await pressAnalyticsSwitch();

    expect(screen.getByRole('switch', { name: /^Anonymous analytics/ })).toBeChecked();
    expect(telemetry.isEnabled).toBe(true);
  });

  test('keeps an opt-out after Delete All Data', async () => {
    const { telemetry } = await renderApp({ records: {} });
    await pressAnalyticsSwitch();

    await pressButton('Delete All Data');
    await confirmDeletion();

    expect(screen.queryByRole('tab')).not.toBeOnTheScreen();
    expect(telemetry.isEnabled).toBe(false);
  });
});

describe('a render error', () => {
  const renderError = new TypeError('Injected failure in useGreeting');
  let consoleErrorSpy;

  beforeEach(() => {
    // React logs each error that a boundary catches.
    consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
    useGreeting.mockImplementation(() => {
      throw renderError;
    });
  });

  afterEach(() => consoleErrorSpy.mockRestore());

  test('is recorded', async () => {
    const { telemetry } = await renderApp({ records: {} });

    expect(telemetry.errors).toEqual([renderError]);
  });

  test('replaces the splash screen with the recovery screen', async () => {
    SplashScreen.hide.mockClear();

    await renderApp({ records: {} });

    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
    expect(SplashScreen.hide).toHaveBeenCalled();
  });

  test('returns to Home after Try again', async () => {
    await renderApp({ records: {} });
    useGreeting.mockReturnValue('Good morning');

    await pressButton('Try again');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });
});
