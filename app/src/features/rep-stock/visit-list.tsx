import type { Output } from '@iol/contract';
import { checkAccess, permissions } from '@iol/domain';
import type { ReactNode } from 'react';
import { useIsOnline, useMe, type Read } from '../../api';
import { useCommonStrings, useStrings } from '../../i18n';
import { Button, FailureNotice, Spinner, Text } from '../../ui';
import { strings } from './strings';
import { VisitCard } from './visit-card';

interface Props {
  read: Read<Output<'listVisits'>>;
  onPick(clientId: string): void;
}

/** The rep's clients, the neediest first. Without the ranking they can still be picked. */
export function VisitList({ read: { data, failure, refresh }, onPick }: Props): ReactNode {
  const t = { ...useCommonStrings(), ...useStrings(strings) };
  const isOnline = useIsOnline();
  const visits = data?.items ?? [];
  const clients = useMe()
    .memberships.filter((member) => !checkAccess(permissions.repStock, member))
    .map((member) => ({ ...member, rank: visits.findIndex(({ clientId }) => clientId === member.clientId) }))
    .sort((one, other) => one.rank - other.rank);

  if (!data && !failure) return <Spinner />;
  return (
    <>
      {data && <Text variant="caption">{t.byNeed}</Text>}
      {failure && isOnline && (
        <>
          <FailureNotice failure={failure} />
          <Button look="secondary" label={t.tryAgain} onPress={refresh} />
        </>
      )}
      {clients.map(({ clientId, clientName, rank }) => (
        <VisitCard key={clientId} title={clientName} visit={visits[rank]} onPress={() => onPick(clientId)} />
      ))}
    </>
  );
}
