import { formatInstant } from '@iol/domain';

const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

/** On the administrator's own clock, because a list mixes clients of several zones. */
export const formatMoment = (instant: string): string => formatInstant(instant, timeZone);
