import type { Surgery } from '@iol/contract';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState, type ReactNode } from 'react';
import { useToday } from '../../api';
import { useStrings } from '../../i18n';
import { Button, DayField, EmptyState, Loaded, Screen, Subheading, useAppNavigation } from '../../ui';
import { RegisterButton } from '../register';
import { SurgeryRow, useSurgeriesOn } from '../surgeries';
import { mishapStrings } from './mishap-strings';
import { strings } from './strings';

export function ChooseSurgery({
  mayPreselect,
  onChoose,
}: {
  mayPreselect: boolean;
  onChoose(surgery: Surgery): unknown;
}): ReactNode {
  const t = useStrings(strings);
  const says = useStrings(mishapStrings);
  const navigation = useAppNavigation();
  const today = useToday();
  const [pickedDay, setDay] = useState<string>();
  const day = pickedDay ?? today;
  const surgeries = useSurgeriesOn(day);
  const open = surgeries.data?.filter(({ status }) => status === 'scheduled') ?? [];
  const done = surgeries.data?.filter(({ status }) => status === 'done') ?? [];

  // Only when exactly one is open today, by a list read just now. Never by the clock, and never from the lens.
  const [cachedAt] = useState(surgeries.updatedAt);
  const isFresh = surgeries.updatedAt !== cachedAt;
  const onlyOne = mayPreselect && isFresh && !pickedDay && open.length === 1 ? open[0] : undefined;
  useEffect(() => void (onlyOne && onChoose(onlyOne)), [onlyOne, onChoose]);

  const create = (): void => navigation.navigate('NewSurgery', { day, then: 'scan' });
  return (
    <Screen
      title={t.title}
      read={surgeries}
      lesserActions={<RegisterButton />}
      footer={<Button look="secondary" icon={Plus} label={t.newSurgery} onPress={create} />}
    >
      <Subheading>{t.chooseSurgery}</Subheading>
      <DayField label={t.day} value={day} onChange={setDay} />
      <Loaded read={surgeries}>
        {() =>
          open.length === 0 ? (
            <EmptyState icon={CalendarDays} title={t.noOpenSurgeries} hint={t.noOpenSurgeriesHint} />
          ) : (
            open.map((surgery) => <SurgeryRow key={surgery.id} surgery={surgery} onPress={() => onChoose(surgery)} />)
          )
        }
      </Loaded>
      {done.length > 0 && <Subheading>{says.doneSurgeries}</Subheading>}
      {done.map((surgery) => (
        <SurgeryRow
          key={surgery.id}
          surgery={surgery}
          onPress={() => navigation.navigate('Surgery', { id: surgery.id })}
        />
      ))}
    </Screen>
  );
}
