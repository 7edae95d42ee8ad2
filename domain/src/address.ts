export const countries = ['ES', 'PT'] as const;
export type Country = (typeof countries)[number];

export const addressKinds = ['shipping', 'billing'] as const;
export type AddressKind = (typeof addressKinds)[number];

export interface PostalAddress {
  line1: string;
  city: string;
  postalCode: string;
  country: Country;
}

export const describeAddress = ({ line1, postalCode, city }: PostalAddress): string =>
  `${line1}, ${postalCode} ${city}`;

const postalCodes: Record<Country, RegExp> = {
  // The first two digits are one of the 52 provinces.
  ES: /^(0[1-9]|[1-4]\d|5[0-2])\d{3}$/,
  PT: /^[1-9]\d{3}-\d{3}$/,
};

/** Gives a Portuguese postcode its hyphen, which a numeric keypad lacks. */
export const tidyPostalCode = (typed: string): string => typed.replace(/^(\d{4})[\s-]*(\d{3})$/, '$1-$2');

export const hasValidPostalCode = ({ country, postalCode }: Pick<PostalAddress, 'country' | 'postalCode'>): boolean =>
  postalCodes[country].test(postalCode);

/** Such an address can be neither deleted nor turned into a shipping one. */
export function isLastBillingAddress(id: string, addresses: { id: string; kind: AddressKind }[]): boolean {
  const billing = addresses.filter(({ kind }) => kind === 'billing');
  return billing.length === 1 && billing[0]?.id === id;
}
