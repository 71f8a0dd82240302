export const FOREIGN_CURRENCIES = ['USD', 'EUR', 'USDT'] as const;

export type ForeignCurrency = (typeof FOREIGN_CURRENCIES)[number];
export type Currency = ForeignCurrency | 'VES';

export function getCurrencyLabel(currency: Currency): string {
  return currency === 'VES' ? 'Bs' : currency;
}
