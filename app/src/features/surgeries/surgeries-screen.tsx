import { day as dayShape } from '@iol/contract';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../api';
import { useStrings, useWords } from '../../i18n';
import { Button, Screen, Segmented, useAppNavigation, type ScreenProps } from '../../ui';
import { OrdersByDate, useOrdersOfMonth } from '../orders';
import { OutboxCard } from '../outbox';
import { strings } from './strings';
import { SurgeryCalendar } from './surgery-calendar';
import { useSurgeriesByDay } from './use-surgeries';

const tabs = ['calendar', 'orders'] as const;

export function SurgeriesScreen(params: ScreenProps<'Surgeries'>): ReactNode {
  const t = useStrings(strings);
  const title = useWords().module.surgeries;
  const navigation = useAppNavigation();
  const [day, setDay] = useState(dayShape.catch(useToday()).parse(params.day));
  const [tab, setTab] = useState(tabs.find((each) => each === params.tab) ?? 'calendar');
  const [surgeonId, setSurgeonId] = useState(params.surgeonId ?? '');
  const surgeries = useSurgeriesByDay(day);
  const orders = useOrdersOfMonth(day);
  const showsOrders = tab === 'orders';

  const footer = showsOrders ? (
    <Button icon={Plus} label={t.orderForShelf} onPress={() => navigation.navigate('OrderForShelf')} />
  ) : (
    <Button
      icon={Plus}
      label={t.newSurgery}
      onPress={() => navigation.navigate('NewSurgery', surgeonId ? { day, surgeonId } : { day })}
    />
  );
  return (
    <Screen
      title={title}
      read={showsOrders ? orders : surgeries}
      fixed={showsOrders}
      footer={footer}
      pinned={
        <Segmented
          label={title}
          options={tabs.map((value) => ({ value, label: t.tab[value] }))}
          value={tab}
          onChange={setTab}
        />
      }
    >
      <OutboxCard />
      {showsOrders ? (
        <OrdersByDate month={day} onMonthChange={setDay} orders={orders} />
      ) : (
        <SurgeryCalendar
          day={day}
          onDayChange={setDay}
          surgeon={{ value: surgeonId, onChange: setSurgeonId }}
          surgeries={surgeries}
        />
      )}
    </Screen>
  );
}
