import { plusDays, type Day } from './dates';
import { translations } from './language';
import { isExpired, isOnShelf, type Unit } from './stock/unit';

export const EXPIRING_SOON_DAYS = 90;

/** The last expiry date that counts as "soon". */
export const expiringUntil = (today: Day): Day => plusDays(today, EXPIRING_SOON_DAYS);

/** What a unit in the warehouse can be marked with, the gravest first. Only `expiring` leaves it usable. */
export const stockMarks = ['recalled', 'expired', 'pendingReturn', 'expiring'] as const;
export type StockMark = (typeof stockMarks)[number];

/** A unit has one mark at most, so that counts add up. One that is being returned has been dealt with. */
export function markOf(unit: Pick<Unit, 'status' | 'expiry' | 'recalled'>, today: Day): StockMark | null {
  if (!isOnShelf(unit)) return unit.status === 'pending_return' ? 'pendingReturn' : null;
  if (unit.recalled) return 'recalled';
  if (isExpired(unit, today)) return 'expired';
  return unit.expiry <= expiringUntil(today) ? 'expiring' : null;
}

export const stockMarkWords = translations<Record<Exclude<StockMark, 'pendingReturn'>, string>>({
  es: { recalled: 'Retirada del mercado', expired: 'Caducada', expiring: 'Caduca pronto' },
  pt: { recalled: 'Em recolha', expired: 'Fora de validade', expiring: 'Expira em breve' },
});
