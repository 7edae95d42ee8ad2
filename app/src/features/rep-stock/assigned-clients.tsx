import type { Membership } from '@iol/contract';
import type { ComponentType, ReactNode } from 'react';
import { ActingFor, useMe } from '../../api';
import { useStrings } from '../../i18n';
import { FailureNotice, Screen } from '../../ui';
import { strings } from './strings';

export const useAssignedClients = (): Membership[] => useMe().memberships.filter(({ role }) => role === 'rep');

export const useAssignedSummary = (): string => useStrings(strings).assigned(useAssignedClients().length);

/** Makes a screen read and write for the client that its route names. */
export function forAssignedClient<Params extends { clientId: string }>(
  Content: ComponentType<Params>,
): ComponentType<Params> {
  return function AssignedClientScreen(params: Params): ReactNode {
    const t = useStrings(strings);
    const isAssigned = useAssignedClients().some(({ clientId }) => clientId === params.clientId);
    return isAssigned ? (
      <ActingFor value={params.clientId}>
        <Content {...params} />
      </ActingFor>
    ) : (
      <Screen title={t.title}>
        <FailureNotice failure={{ code: 'not_a_member' }} />
      </Screen>
    );
  };
}
