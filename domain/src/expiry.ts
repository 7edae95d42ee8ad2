import { plusDays, type Day } from './dates';
import { translations } from './language';
import { isExpired, isOnShelf, type Unit } from './stock/unit';

/** The longer windows hold the shorter ones. Only the first holds expired units. */
export const expiryWindows = ['expired', 'within30', 'within90', 'within180'] as const;
export type ExpiryWindow = (typeof expiryWindows)[number];

/** The last expiry date of each window, in days from today. */
export const expiryWindowDays: Record<ExpiryWindow, number> = {
  expired: -1,
  within30: 30,
  within90: 90,
  within180: 180,
};

/** Returning a whole window leaves a surgery the unit that it holds, unless that has expired. */
export function isReturnedWith(window: ExpiryWindow, unit: Pick<Unit, 'status' | 'expiry'>, today: Day): boolean {
  if (isExpired(unit, today)) return window === 'expired' && isOnShelf(unit);
  return unit.status === 'in_stock' && unit.expiry <= plusDays(today, expiryWindowDays[window]);
}

export const expiryWindowWords = translations<Record<ExpiryWindow, string>>({
  es: {
    expired: 'Caducadas',
    within30: 'Caducan en 30 días',
    within90: 'Caducan en 90 días',
    within180: 'Caducan en 180 días',
  },
  pt: {
    expired: 'Fora de validade',
    within30: 'Expiram em 30 dias',
    within90: 'Expiram em 90 dias',
    within180: 'Expiram em 180 dias',
  },
});
