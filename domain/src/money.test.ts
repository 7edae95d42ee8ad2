import { formatDecimal, formatMoney, sumDecimals } from './money';

test('sums are exact', () => {
  expect(sumDecimals(['0.1', '0.2', '9999999999.99', '-0.29'])).toBe('10000000000.00');
});

test.each([
  ['-15084.4', 'EUR', 'es', '−15.084,40 €'],
  ['15084.42', 'EUR', 'pt', '15 084,42 €'],
  ['0.123456', 'EUR', 'es', '0,123456 €'],
  ['801.78', 'NOK', 'es', '801,78 NOK'],
])('%s %s in %s reads %s', (amount, currency, language, text) => {
  expect(formatMoney(amount, currency, language).replace(/\s/g, ' ')).toBe(text);
});

test('a quantity shows only the decimals it has', () => {
  expect(['2.000', '0.125'].map((quantity) => formatDecimal(quantity, 'es'))).toEqual(['2', '0,125']);
});
