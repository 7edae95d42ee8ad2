import type { Surgery } from '@iol/contract';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleOff from 'lucide-react-native/icons/circle-off';
import { useState, type ReactNode } from 'react';
import { sentences, useStrings } from '../../i18n';
import { ConfirmWrite, ListCard, ListRow } from '../../ui';
import { changeStrings } from './change-strings';
import { useGivingUp } from './use-giving-up';

/** The two ways in which an open surgery ends without a scan. */
export function EndSurgery({ surgery }: { surgery: Surgery }): ReactNode {
  const says = useStrings(changeStrings);
  const [ending, setEnding] = useState<'closeSurgery' | 'cancelSurgery'>();
  const givingUp = useGivingUp(surgery, surgery.plan);
  return (
    <>
      <ListCard>
        <ListRow icon={CircleOff} title={says.closeSurgery.action} onPress={() => setEnding('closeSurgery')} />
        <ListRow icon={CalendarX} title={says.cancelSurgery.action} onPress={() => setEnding('cancelSurgery')} />
      </ListCard>
      {ending && (
        <ConfirmWrite
          name={ending}
          input={{ id: surgery.id, version: surgery.version }}
          title={says[ending].title}
          message={sentences([says[ending].result, givingUp])}
          confirmLabel={says[ending].action}
          onClose={() => setEnding(undefined)}
        />
      )}
    </>
  );
}
