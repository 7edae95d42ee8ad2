export interface VisitReasons {
  recalled: number;
  expired: number;
  expiring: number;
  /** Units under the targets that no order or shipment covers. */
  short: number;
  /** Null when the client has never been counted. */
  daysSinceCount: number | null;
}

const COUNT_EVERY_DAYS = 90;
const EXPIRED_WEIGHT = 3;

export const isCountDue = ({ daysSinceCount }: VisitReasons): boolean =>
  daysSinceCount === null || daysSinceCount > COUNT_EVERY_DAYS;

/** A point for each unit expiring or short and for each week without a count. Never counted is taken as a year. */
const urgencyOf = ({ expired, expiring, short, daysSinceCount }: VisitReasons): number =>
  EXPIRED_WEIGHT * expired + expiring + short + (daysSinceCount ?? 365) / 7;

/** A recalled unit on the shelf outranks everything else. */
export const byNeedOfVisit = (one: VisitReasons, other: VisitReasons): number =>
  other.recalled - one.recalled || urgencyOf(other) - urgencyOf(one);
