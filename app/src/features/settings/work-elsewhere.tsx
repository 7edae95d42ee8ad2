import type { Membership } from '@iol/contract';
import type { ReactNode } from 'react';
import { chooseClient, useAppDispatch, useClient, useMe, useUnsentCountAt } from '../../api';
import { useStrings } from '../../i18n';
import { Button, Notice } from '../../ui';
import { strings } from './strings';

function WorkAt({ client: { clientId, clientName } }: { client: Membership }): ReactNode {
  const t = useStrings(strings);
  const dispatch = useAppDispatch();
  const count = useUnsentCountAt(clientId, ['implant-scan', 'draft']);
  if (count === 0) return null;
  return (
    <>
      <Notice tone="amber" message={t.unsentAt(count, clientName)} />
      <Button look="secondary" label={t.switchTo(clientName)} onPress={() => dispatch(chooseClient(clientId))} />
    </>
  );
}

/** Scans and drafts show, and leave, only at their own client. Forgotten there, an implant would go untraced. */
export function WorkElsewhere(): ReactNode {
  const { clientId } = useClient();
  return useMe().memberships.map(
    (other) => other.clientId !== clientId && <WorkAt key={other.clientId} client={other} />,
  );
}
