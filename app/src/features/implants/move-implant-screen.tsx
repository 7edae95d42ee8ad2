import type { ImplantUsage } from '@iol/contract';
import { dayIn, describeKnownLens } from '@iol/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import { useClient, useRead } from '../../api';
import { useLanguage, useStrings } from '../../i18n';
import {
  DayField,
  EmptyState,
  FailureNotice,
  ListCard,
  ListRow,
  Loaded,
  Screen,
  Subheading,
  type ScreenProps,
} from '../../ui';
import { SurgeryRow, useSurgeriesOn } from '../surgeries';
import { ConfirmMove } from './confirm-move';
import { mishapStrings } from './mishap-strings';
import { strings } from './strings';

function ChooseDestination({ implant }: { implant: ImplantUsage }): ReactNode {
  const t = useStrings(strings);
  const says = useStrings(mishapStrings);
  const { title, label } = describeKnownLens(implant.lens, useLanguage());
  const [day, setDay] = useState(dayIn(implant.implantedAt, useClient().timeZone));
  const [chosenId, choose] = useState<string>();
  const read = useSurgeriesOn(day);
  const others = read.data?.filter(({ id, status }) => id !== implant.surgeryId && status !== 'cancelled') ?? [];

  const chosen = others.find(({ id }) => id === chosenId);
  if (chosen) return <ConfirmMove implant={implant} to={chosen} onChange={() => choose(undefined)} />;
  return (
    <Screen title={says.move} read={read}>
      <ListCard>
        <ListRow title={title} subtitle={label} />
      </ListCard>
      <Subheading>{says.moveTo}</Subheading>
      <DayField label={t.day} value={day} onChange={setDay} />
      <Loaded read={read}>
        {() =>
          others.length > 0 ? (
            others.map((surgery) => (
              <SurgeryRow key={surgery.id} surgery={surgery} onPress={() => choose(surgery.id)} />
            ))
          ) : (
            <EmptyState icon={CalendarDays} title={says.noOtherSurgery} hint={says.noOtherSurgeryHint} />
          )
        }
      </Loaded>
    </Screen>
  );
}

export function MoveImplantScreen({ surgeryId, id }: ScreenProps<'MoveImplant'>): ReactNode {
  const says = useStrings(mishapStrings);
  const read = useRead('listUsages', { id: surgeryId });
  // Kept, because a move whose reply was lost takes it off this surgery's list before the user can try again.
  const [implant, keep] = useState<ImplantUsage>();
  const listed = read.data?.implants.find((each) => each.id === id);
  if (listed && !implant) keep(listed);

  if (implant) return <ChooseDestination implant={implant} />;
  return (
    <Screen title={says.move}>
      <Loaded read={read}>{() => <FailureNotice failure={{ code: 'not_found' }} />}</Loaded>
    </Screen>
  );
}
