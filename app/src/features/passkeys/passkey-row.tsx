import type { Passkey } from '@iol/contract';
import { dayIn, formatDay, passkeyWords } from '@iol/domain';
import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useClient } from '../../api';
import { useStrings } from '../../i18n';
import { IconButton, ListRow } from '../../ui';

export function PasskeyRow({ passkey, onRemove }: { passkey: Passkey; onRemove(): void }): ReactNode {
  const t = useStrings(passkeyWords);
  const { timeZone } = useClient();
  const dayOf = (instant: string): string => formatDay(dayIn(instant, timeZone));
  const lastUse = passkey.lastUsedAt ? t.lastUsed(dayOf(passkey.lastUsedAt)) : t.neverUsed;
  return (
    <ListRow
      icon={KeyRound}
      title={passkey.name}
      subtitle={`${t.addedOn(dayOf(passkey.createdAt))}\n${lastUse}`}
      trailing={<IconButton icon={Trash} label={t.removeNamed(passkey.name)} onPress={onRemove} />}
    />
  );
}
