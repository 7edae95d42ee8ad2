import type { Membership } from '@iol/contract';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { createContext, use, type ReactNode } from 'react';
import { useClient } from '../api';
import { useStrings } from '../i18n';
import { Button, EmptyState, Screen } from '../ui';
import { strings } from './strings';

export interface Place {
  name: string;
  /** A mail's link names the client that it is about. */
  params?: { client?: string };
}

export const EnterClientAt = createContext<(clientId: string, place: Place) => void>(() => undefined);

/** It asks first, since every later scan would be booked at that client. */
export function LinkToOtherClient({ other, place }: { other: Membership; place: Place }): ReactNode {
  const t = useStrings(strings);
  const enter = use(EnterClientAt);
  return (
    <Screen
      title={useClient().clientName}
      footer={<Button label={t.changeAndOpen} onPress={() => enter(other.clientId, place)} />}
    >
      <EmptyState icon={ArrowLeftRight} title={t.linkOf(other.clientName)} />
    </Screen>
  );
}
