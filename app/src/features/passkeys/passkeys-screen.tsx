import { passkeyWords } from '@iol/domain';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useRead } from '../../api';
import { useStrings } from '../../i18n';
import { usePorts } from '../../ports';
import { Button, EmptyState, ListCard, Loaded, Notice, Screen, Text } from '../../ui';
import { AddPasskeySheet } from './add-passkey-sheet';
import { PasskeyRow } from './passkey-row';

export function PasskeysScreen(): ReactNode {
  const t = useStrings(passkeyWords);
  const canAdd = usePorts().passkeys.isSupported();
  const read = useRead('listPasskeys', {});
  const [isAdding, setAdding] = useState(false);
  const [addedName, setAddedName] = useState<string>();

  // After a lost reply, even an addition that seemed to fail may be in the list.
  function leaveAdding(name?: string): void {
    setAdding(false);
    setAddedName(name);
    read.refresh();
  }

  return (
    <Screen
      title={t.title}
      read={read}
      footer={canAdd && <Button icon={Plus} label={t.add} onPress={() => setAdding(true)} />}
    >
      {read.data?.items.some(({ name }) => name === addedName) && <Notice tone="green" message={t.added} />}
      {!canAdd && <Notice tone="neutral" message={t.unsupported} />}
      <Loaded read={read}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon={KeyRound} title={t.none} hint={t.purpose} />
          ) : (
            <>
              <ListCard>
                {items.map((passkey) => (
                  <PasskeyRow key={passkey.id} passkey={passkey} />
                ))}
              </ListCard>
              <Text variant="caption">{t.purpose}</Text>
            </>
          )
        }
      </Loaded>
      {isAdding && <AddPasskeySheet onAdded={leaveAdding} onClose={() => leaveAdding()} />}
    </Screen>
  );
}
