import { plusDays } from '@iol/domain';
import { useToday } from '../../api';
import { useStrings } from '../../i18n';
import { keepTogether } from '../../ui';
import { strings } from './strings';
import { useSurgeriesByDay } from './use-surgeries';

// Far enough to order a lens in time. Later surgeries are seldom planned yet.
const DAYS_AHEAD = 7;

/** Today's surgeries, and how those of the coming week stand for their lenses. */
export function useSurgerySummary(): string | undefined {
  const t = useStrings(strings);
  const today = useToday();
  const lastDay = plusDays(today, DAYS_AHEAD);
  const [firstMonth, lastMonth] = [useSurgeriesByDay(today).data, useSurgeriesByDay(lastDay).data];
  if (!firstMonth) return undefined;

  const todays = t.today(firstMonth[today]?.filter(({ status }) => status !== 'cancelled').length ?? 0);
  const coming = Object.entries({ ...firstMonth, ...lastMonth })
    .flatMap(([day, surgeries]) => (day >= today && day <= lastDay ? surgeries : []))
    .filter(({ status }) => status === 'scheduled');
  const unready = (['no_lens', 'on_its_way'] as const).flatMap((state) => {
    const count = coming.filter(({ readiness }) => readiness === state).length;
    return count > 0 ? keepTogether(`${count} ${t.readiness[state].toLowerCase()}`) : [];
  });
  return unready.length > 0 ? `${todays}\n${t.nextDays(DAYS_AHEAD)}: ${unready.join(', ')}` : todays;
}
