import type { Surgery } from '@iol/contract';
import type { Day } from '@iol/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import type { Read } from '../../api';
import { useStrings, useWords } from '../../i18n';
import {
  DocumentButton,
  EmptyState,
  Loaded,
  MonthGrid,
  SelectField,
  useAppNavigation,
  type Binding,
  type DayMark,
} from '../../ui';
import { strings } from './strings';
import { surgeonOptions } from './surgery-fields';
import { SurgeryRow } from './surgery-row';
import { useSurgeons } from './use-surgeries';

interface Props {
  day: Day;
  onDayChange(day: Day): void;
  /** An id, or empty for everyone's surgeries. */
  surgeon: Binding<string>;
  surgeries: Read<Record<Day, Surgery[]>>;
}

export function SurgeryCalendar({ day, onDayChange, surgeon, surgeries }: Props): ReactNode {
  const t = useStrings(strings);
  const words = useWords();
  const navigation = useAppNavigation();
  const surgeons = useSurgeons();

  const listOf = (listed: Day): Surgery[] =>
    surgeries.data?.[listed]?.filter(({ surgeonId }) => !surgeon.value || surgeonId === surgeon.value) ?? [];
  const list = listOf(day);

  function markOf(marked: Day): DayMark | undefined {
    const count = listOf(marked).filter(({ status }) => status !== 'cancelled').length;
    const lacking = listOf(marked).filter(
      ({ status, readiness }) => status === 'scheduled' && readiness === 'no_lens',
    ).length;
    if (lacking > 0) return { label: `${t.surgeries(count)}, ${t.withoutLens(lacking)}`, isUrgent: true };
    return count > 0 ? { label: t.surgeries(count) } : undefined;
  }

  return (
    <>
      {surgeons.length > 1 && (
        <SelectField label={words.role.surgeon} options={surgeonOptions(surgeons, t.allSurgeons)} {...surgeon} />
      )}
      <MonthGrid month={day} onMonthChange={onDayChange} selected={day} onSelect={onDayChange} markOf={markOf} />
      <Loaded read={surgeries}>
        {() =>
          list.length === 0 ? (
            <EmptyState icon={CalendarDays} title={t.noSurgeries} hint={t.noSurgeriesHint} />
          ) : (
            list.map((surgery) => (
              <SurgeryRow
                key={surgery.id}
                surgery={surgery}
                onPress={() => navigation.navigate('Surgery', { id: surgery.id })}
              />
            ))
          )
        }
      </Loaded>
      {list.some(({ status }) => status === 'scheduled') && (
        <DocumentButton
          name="getPickListPdf"
          input={{ day, surgeonId: surgeon.value || undefined }}
          look="plain"
          icon={Printer}
          label={`${t.pickList} (PDF)`}
        />
      )}
    </>
  );
}
