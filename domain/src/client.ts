import type { PostalAddress } from './address';

export const sectors = ['public', 'private'] as const;

/** The islands have postcodes of their own. */
export function timeZoneAt({ country, postalCode }: Pick<PostalAddress, 'country' | 'postalCode'>): string {
  if (country === 'ES') return /^3[58]/.test(postalCode) ? 'Atlantic/Canary' : 'Europe/Madrid';
  if (/^9[0-4]/.test(postalCode)) return 'Atlantic/Madeira';
  return postalCode.startsWith('9') ? 'Atlantic/Azores' : 'Europe/Lisbon';
}
