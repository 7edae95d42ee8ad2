export function gs1CheckDigit(digits: string): string {
  const sum = [...digits].reverse().reduce((total, digit, place) => total + Number(digit) * (place % 2 ? 1 : 3), 0);
  return String((10 - (sum % 10)) % 10);
}

export const hasGtinShape = (text: string): boolean => /^(\d{8}|\d{12,14})$/.test(text);

/** A GTIN-8, -12, -13 or -14 as 14 digits, or null when the text is none of them. */
export function toGtin14(text: string): string | null {
  return hasGtinShape(text) && text.endsWith(gs1CheckDigit(text.slice(0, -1))) ? text.padStart(14, '0') : null;
}
