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
