import type { Surgeon, Surgery } from '@iol/contract';
import { dayIn, firstOfMonth, lastOfMonth, type Day } from '@iol/domain';
import { useMemo } from 'react';
import { useCachedAnswers, useClient, useRead, type Read } from '../../api';
import { useOutbox, type SurgeryDraft } from '../outbox';

export const wholeMonth = (day: Day): { from: Day; to: Day } => ({ from: firstOfMonth(day), to: lastOfMonth(day) });

function asSurgery({ id, input, surgeonName }: SurgeryDraft): Surgery {
  const unplanned = { plan: [], planConfirmed: true, openOrders: [], hasImplant: false };
  return {
    ...input,
    ...unplanned,
    id,
    surgeonId: input.surgeonId ?? null,
    surgeonName,
    status: 'scheduled',
    readiness: 'no_lens',
    version: 1,
  };
}

/** The surgeries made on this device that an answer read at that time may not hold. */
function useDraftSurgeries(readAt = ''): Surgery[] {
  const { unsent, sent } = useOutbox();
  return useMemo(() => {
    const sentSince = sent.filter(({ sentAt = '' }) => sentAt > readAt);
    return [...unsent, ...sentSince].filter((draft) => draft.kind === 'surgery').map(asSurgery);
  }, [unsent, sent, readAt]);
}

/** Every screen reads whole months, so that a month seen on one is there offline on all. */
export function useSurgeriesByDay(month: Day): Read<Record<Day, Surgery[]>> {
  const { timeZone } = useClient();
  const read = useRead('listSurgeries', wholeMonth(month));
  const drafts = useDraftSurgeries(read.updatedAt);
  const items = read.data?.items;
  const firstDay = firstOfMonth(month);
  const data = useMemo(() => {
    if (!items) return undefined;
    const all = [...items, ...drafts.filter((draft) => !items.some(({ id }) => id === draft.id))];
    all.sort((one, other) => Date.parse(one.startsAt) - Date.parse(other.startsAt));
    const byDay: Record<Day, Surgery[]> = {};
    for (const surgery of all) {
      const day = dayIn(surgery.startsAt, timeZone);
      if (firstOfMonth(day) === firstDay) (byDay[day] ??= []).push(surgery);
    }
    return byDay;
  }, [items, drafts, timeZone, firstDay]);
  return { ...read, data };
}

export function useSurgeriesOn(day: Day): Read<Surgery[]> {
  const month = useSurgeriesByDay(day);
  return { ...month, data: month.data && (month.data[day] ?? []) };
}

/** The newest copy on the device, whether it was read by itself or with its month, or is still a draft. */
export function useSurgery(id: string | undefined): Read<Surgery> {
  const isIt = (surgery: { id: string }): boolean => surgery.id === id;
  const isUnsent = useOutbox().unsent.some(isIt);
  const read = useRead('getSurgery', id && !isUnsent ? { id } : null);
  const draft = useDraftSurgeries().find(isIt);
  const months = useCachedAnswers('listSurgeries');
  if (isUnsent) return { ...read, data: draft };
  return months.reduce(
    (newest, { answer, at }) => {
      const data = at > (newest.updatedAt ?? '') && answer.items.find(isIt);
      return data ? { ...newest, data, updatedAt: at } : newest;
    },
    { ...read, data: read.data ?? draft },
  );
}

export const useSurgeons = (): Surgeon[] => useRead('listSurgeons', {}).data?.items ?? [];
