import type { Passkey } from '@iol/contract';
import { passkeyWords } from '@iol/domain';
import type { ReactNode } from 'react';
import { useWrite } from '../../api';
import { useStrings } from '../../i18n';
import { ConfirmDialog } from '../../ui';

export function RemovePasskeyDialog({ passkey, onClose }: { passkey: Passkey; onClose(): void }): ReactNode {
  const t = useStrings(passkeyWords);
  const remove = useWrite('removePasskey');
  return (
    <ConfirmDialog
      title={t.removeTitle(passkey.name)}
      message={t.removeMessage}
      confirmLabel={t.remove}
      attempt={remove}
      onConfirm={async () => (await remove.run({ id: passkey.id })).ok && onClose()}
      onClose={onClose}
    />
  );
}
