import { day as dayShape } from '@iol/contract';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../api';
import { useStrings, useWords } from '../../i18n';
import { Button, EmptyState, Loaded, MonthGrid, Screen, Segmented, useAppNavigation, type ScreenProps } from '../../ui';
import { OrdersByDate, useOrdersOfMonth } from '../orders';
import { strings } from './strings';
import { SurgeryRow } from './surgery-row';
import { useSurgeriesByDay } from './use-surgeries';

const tabs = ['calendar', 'ordersByDate'] as const;

export function SurgeriesScreen(params: ScreenProps<'Surgeries'>): ReactNode {
  const t = useStrings(strings);
  const title = useWords().module.surgeries;
  const navigation = useAppNavigation();
  const [day, setDay] = useState(dayShape.catch(useToday()).parse(params.day));
  const [tab, setTab] = useState<(typeof tabs)[number]>('calendar');
  const surgeries = useSurgeriesByDay(day);
  const orders = useOrdersOfMonth(day);

  function markOf(marked: string): string | undefined {
    const count = surgeries.data?.[marked]?.filter(({ status }) => status !== 'cancelled').length;
    return count ? t.surgeries(count) : undefined;
  }

  return (
    <Screen
      title={title}
      read={tab === 'calendar' ? surgeries : orders}
      footer={<Button icon={Plus} label={t.newSurgery} onPress={() => navigation.navigate('NewSurgery', { day })} />}
    >
      <Segmented
        label={title}
        options={tabs.map((value) => ({ value, label: t[value] }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'ordersByDate' ? (
        <OrdersByDate month={day} onMonthChange={setDay} orders={orders} />
      ) : (
        <>
          <MonthGrid month={day} onMonthChange={setDay} selected={day} onSelect={setDay} markOf={markOf} />
          <Loaded read={surgeries}>
            {(byDay) =>
              byDay[day]?.map((surgery) => (
                <SurgeryRow
                  key={surgery.id}
                  surgery={surgery}
                  onPress={() => navigation.navigate('Surgery', { id: surgery.id })}
                />
              )) ?? <EmptyState icon={CalendarDays} title={t.noSurgeries} hint={t.noSurgeriesHint} />
            }
          </Loaded>
        </>
      )}
    </Screen>
  );
}
