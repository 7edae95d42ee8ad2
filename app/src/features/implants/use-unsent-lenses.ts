import { ordersFor, replacesPrimary, useOutbox, type Draft } from '../outbox';

/** Changes of the planned lens that wait on this device or were refused. The server judges a scan without them. */
export function useUnsentLenses(surgeryId: string | undefined): Draft[] {
  const { unsent } = useOutbox();
  return surgeryId ? ordersFor(surgeryId, unsent).filter(replacesPrimary) : [];
}
