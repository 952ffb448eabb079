import { buildCategory } from '../builders';
import { renderApp } from '../renderApp';
import { pressButton } from './userActions';

export const FOOD = buildCategory({ id: 1, name: 'Food' });
export const TRAVEL = buildCategory({ id: 2, name: 'Travel', icon: 'travel', color: '#0EA5E9' });

/** Starts the app on 30 September 2026 and opens Expenses from Home. Returns the services. */
export async function openExpenses(records) {
  const services = await renderApp({ records: { categories: [FOOD, TRAVEL], ...records } });
  await pressButton(/expenses, ₹/i);
  return services;
}
