/** The currencies offered by name, with the regions for which each is suggested. */
export const CURRENCIES = [
  { code: 'INR', symbol: '₹', regions: ['IN'] },
  { code: 'USD', symbol: '$', regions: ['US', 'CA', 'AU', 'NZ', 'SG', 'MX', 'AR', 'CL', 'CO'] },
  { code: 'EUR', symbol: '€', regions: ['DE', 'FR', 'ES', 'PT', 'IT', 'AT', 'BE', 'NL', 'IE'] },
  { code: 'GBP', symbol: '£', regions: ['GB'] },
  { code: 'BRL', symbol: 'R$', regions: ['BR'] },
  { code: 'RUB', symbol: '₽', regions: ['RU'] },
  { code: 'JPY', symbol: '¥', regions: ['JP', 'CN'] },
  { code: 'IDR', symbol: 'Rp', regions: ['ID'] },
  { code: 'TRY', symbol: '₺', regions: ['TR'] },
  { code: 'SAR', symbol: 'ر.س', regions: ['SA'] },
  { code: 'AED', symbol: 'د.إ', regions: ['AE'] },
  { code: 'EGP', symbol: 'ج.م', regions: ['EG'] },
] as const;

export function findCurrency(symbol: string) {
  return CURRENCIES.find((currency) => currency.symbol === symbol);
}
