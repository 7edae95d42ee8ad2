import type { Passkey } from '@iol/contract';
import { dayIn, formatDay, passkeyWords } from '@iol/domain';
import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useClient } from '../../api';
import { useStrings } from '../../i18n';
import { ConfirmWrite, ListRow, SheetButton } from '../../ui';

function RemovePasskey({ passkey: { id, name } }: { passkey: Passkey }): ReactNode {
  const t = useStrings(passkeyWords);
  return (
    <SheetButton iconOnly icon={Trash} label={t.removeNamed(name)}>
      {(close) => (
        <ConfirmWrite
          name="removePasskey"
          input={{ id }}
          title={t.removeTitle(name)}
          message={t.removeMessage}
          confirmLabel={t.remove}
          onClose={close}
        />
      )}
    </SheetButton>
  );
}

export function PasskeyRow({ passkey }: { passkey: Passkey }): ReactNode {
  const t = useStrings(passkeyWords);
  const { timeZone } = useClient();
  const dayOf = (instant: string): string => formatDay(dayIn(instant, timeZone));
  const lastUse = passkey.lastUsedAt ? t.lastUsed(dayOf(passkey.lastUsedAt)) : t.neverUsed;
  return (
    <ListRow
      icon={KeyRound}
      title={passkey.name}
      subtitle={`${t.addedOn(dayOf(passkey.createdAt))}\n${lastUse}`}
      trailing={<RemovePasskey passkey={passkey} />}
    />
  );
}
