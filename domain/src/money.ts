import Big from 'big.js';
import { localeOf, type Language } from './language';

/** An exact decimal, such as `-5084.42`. */
export type Decimal = string;

export function sumDecimals(amounts: Decimal[]): Decimal {
  return amounts.reduce((sum, amount) => sum.plus(amount), Big(0)).toFixed(2);
}

export function formatMoney(amount: Decimal, currency: string, language: Language): string {
  // A double holds 15 digits exactly, and an invoice has at most 12.
  return Number(amount).toLocaleString(localeOf[language], { style: 'currency', currency, minimumFractionDigits: 2 });
}
