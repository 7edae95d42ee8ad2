import { permissions, plusMonths } from '@iol/domain';
import type { PropsWithChildren, ReactNode } from 'react';
import { useFetchAhead, useIsAllowed, useToday } from '../../api';
import { wholeMonth } from './use-surgeries';

/** Keeps on the device what the calendar and the forms need offline, before anyone has opened them. */
export function FetchAhead({ children }: PropsWithChildren): ReactNode {
  const today = useToday();
  const mayPlan = useIsAllowed(permissions.theatre);
  const mayOrder = useIsAllowed(permissions.surgeries);
  useFetchAhead('listSurgeries', mayPlan ? wholeMonth(today) : null);
  useFetchAhead('listSurgeries', mayPlan ? wholeMonth(plusMonths(today, 1)) : null);
  useFetchAhead('listSurgeons', mayPlan ? {} : null);
  // Without it, a wrong power could not be told offline.
  useFetchAhead('listCatalogue', mayPlan ? {} : null);
  useFetchAhead('listAddresses', mayOrder ? {} : null);
  return children;
}
