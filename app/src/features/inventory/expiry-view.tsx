import { expiryWindowDays, permissions, type ExpiryWindow } from '@iol/domain';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { Fragment, type ReactNode } from 'react';
import { useIsAllowed, useRead } from '../../api';
import { useStrings } from '../../i18n';
import { EmptyState } from '../../ui';
import { EntryList } from './entry-list';
import { ExpiryWindows } from './expiry-windows';
import { ReturnExpiring } from './return-expiring';
import type { UnitsRead } from './tree-rows';
import { viewStrings } from './view-strings';

interface Props {
  window: ExpiryWindow;
  units: UnitsRead;
  onChoose(window: ExpiryWindow): void;
  onOpen(unitId: string): void;
}

export function ExpiryView({ window, units, onChoose, onOpen }: Props): ReactNode {
  const t = useStrings(viewStrings);
  const mayReturn = useIsAllowed(permissions.returns);
  const counts = useRead('countExpiring', {});
  const none = window === 'expired' ? t.noneExpired : t.noneExpiring(expiryWindowDays[window]);
  const refresh = (): void => [units, counts].forEach((read) => read.refresh());

  return (
    <>
      <ExpiryWindows counts={counts.data} chosen={window} onChoose={onChoose} />
      <Fragment key={window}>
        <EntryList
          read={{ ...units, refresh }}
          whenEmpty={<EmptyState icon={CalendarCheck} title={none} />}
          onOpen={onOpen}
        />
        {mayReturn && counts.data && <ReturnExpiring window={window} {...counts.data[window]} />}
      </Fragment>
    </>
  );
}
