import { MAX_PASSKEY_NAME_LENGTH, passkeyNameShape } from '@iol/contract';
import { passkeyWords } from '@iol/domain';
import { useState, type ReactNode } from 'react';
import { useAttempt, useCall } from '../../api';
import { useStrings } from '../../i18n';
import { usePorts, type PasskeyMishap } from '../../ports';
import { Button, FailureNotice, Notice, Sheet, TextField, useForm } from '../../ui';

export function AddPasskeySheet({ onAdded, onClose }: { onAdded(name: string): void; onClose(): void }): ReactNode {
  const t = useStrings(passkeyWords);
  const { passkeys } = usePorts();
  const call = useCall();
  const form = useForm(passkeyNameShape, { name: '' });
  const [mishap, setMishap] = useState<PasskeyMishap>();

  const adding = useAttempt(async (name: string) => {
    setMishap(undefined);
    const credential = await passkeys.create(await call('startAddingPasskey', {}));
    if (typeof credential === 'string') return setMishap(credential);
    await call('addPasskey', { name, credential });
    onAdded(name);
  });
  const create = form.submit(({ name }) => adding.run(name));

  return (
    <Sheet
      title={t.add}
      onClose={onClose}
      footer={<Button label={t.create} busy={adding.isPending} onPress={create} />}
    >
      <Notice tone="amber" message={t.ownDeviceOnly} />
      <TextField
        label={t.name}
        hint={t.nameHint}
        maxLength={MAX_PASSKEY_NAME_LENGTH}
        onSubmit={create}
        {...form.field('name')}
      />
      {mishap && <Notice tone={mishap === 'failed' ? 'red' : 'brand'} message={t.mishap[mishap]} />}
      <FailureNotice failure={adding.failure} />
    </Sheet>
  );
}
