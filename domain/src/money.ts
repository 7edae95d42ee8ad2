import Big from 'big.js';
import { localeOf, type Language } from './language';

/** An exact decimal, such as `-5084.42`. */
export type Decimal = string;

export function sumDecimals(amounts: Decimal[]): Decimal {
  return amounts.reduce((sum, amount) => sum.plus(amount), Big(0)).toFixed(2);
}

// Making a format takes far longer than using it.
const numberFormats: Record<string, Intl.NumberFormat> = {};

const numberFormatOf = (language: Language, currency?: string): Intl.NumberFormat =>
  (numberFormats[`${language} ${currency}`] ??= new Intl.NumberFormat(localeOf[language], {
    maximumFractionDigits: 8,
    ...(currency && { style: 'currency', currency, minimumFractionDigits: 2 }),
  }));

// A double holds 15 digits exactly, and a total has at most 12. Facturae gives prices up to 8 decimals.
const format = (value: Decimal, language: Language, currency?: string): string =>
  numberFormatOf(language, currency).format(Number(value)).replace('-', '−');

export const formatDecimal = (value: Decimal, language: Language): string => format(value, language);

export const formatRate = (percent: Decimal, language: Language): string => `${format(percent, language)}\u00a0%`;

/** Never rounds: a unit price keeps the decimals that its issuer gave it. */
export const formatMoney = (amount: Decimal, currency: string, language: Language): string =>
  format(amount, language, currency);
