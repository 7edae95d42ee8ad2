import type { Surgery } from '@iol/contract';
import { dayIn, firstOfMonth, lastOfMonth, type Day } from '@iol/domain';
import { useMemo } from 'react';
import { useCachedAnswers, useClient, useRead, useToday, type Read } from '../../api';
import { useStrings } from '../../i18n';
import { strings } from './strings';

/** Every screen reads whole months, so that a month seen on one is there offline on all. */
export function useSurgeriesByDay(month: Day): Read<Record<Day, Surgery[]>> {
  const { timeZone } = useClient();
  const read = useRead('listSurgeries', { from: firstOfMonth(month), to: lastOfMonth(month) });
  const items = read.data?.items;
  const data = useMemo(() => {
    const byDay: Record<Day, Surgery[]> = {};
    for (const surgery of items ?? []) (byDay[dayIn(surgery.startsAt, timeZone)] ??= []).push(surgery);
    return items && byDay;
  }, [items, timeZone]);
  return { ...read, data };
}

export function useSurgeriesOn(day: Day): Read<Surgery[]> {
  const month = useSurgeriesByDay(day);
  return { ...month, data: month.data && (month.data[day] ?? []) };
}

/** The newest copy on the device, whether it was read by itself or with its month. */
export function useSurgery(id: string | undefined): Read<Surgery> {
  const read = useRead('getSurgery', id ? { id } : null);
  return useCachedAnswers('listSurgeries').reduce((newest, { answer, at }) => {
    const data = at > (newest.updatedAt ?? '') && answer.items.find((surgery) => surgery.id === id);
    return data ? { ...newest, data, updatedAt: at } : newest;
  }, read);
}

export function useSurgerySummary(): string | undefined {
  const t = useStrings(strings);
  const surgeries = useSurgeriesOn(useToday()).data?.filter(({ status }) => status !== 'cancelled');
  if (!surgeries) return undefined;
  const withoutLens = surgeries.filter(
    ({ status, readiness }) => status === 'scheduled' && readiness === 'no_lens',
  ).length;
  return withoutLens ? `${t.today(surgeries.length)} · ${t.withoutLens(withoutLens)}` : t.today(surgeries.length);
}
