import { formatInstant } from '@iol/domain';

export const ownTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** On the administrator's own clock, because a list mixes clients of several zones. */
export const formatMoment = (instant: string): string => formatInstant(instant, ownTimeZone);
