import { renderApp } from '../renderApp';
import { openTab, pressButton } from './userActions';

/** Opens Salary settings from the Salary tab, so that saving returns to the breakdown. */
export async function renderSalarySettings(records) {
  const services = await renderApp({ records });
  await openTab('Salary');
  await pressButton('Salary settings');
  return services;
}
