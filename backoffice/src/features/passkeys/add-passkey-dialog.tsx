import { passkeyNameShape } from '@iol/contract';
import { mishapInBrowser } from '@iol/domain';
import { Alert, TextInput } from '@mantine/core';
import { startRegistration } from '@simplewebauthn/browser';
import type { ReactNode } from 'react';
import { useAttempt, useSession } from '../../api';
import { useStrings } from '../../i18n';
import { FormDialog, useForm } from '../../ui';
import { strings } from './strings';

export function AddPasskeyDialog({ onAdded, onClose }: { onAdded(): unknown; onClose(): void }): ReactNode {
  const t = useStrings(strings);
  const { backend, language } = useSession();
  const form = useForm(passkeyNameShape, { name: '' });
  const adding = useAttempt(async (name: string) => {
    const optionsJSON = await backend.call('startAddingPasskey', {});
    const credential = await startRegistration({ optionsJSON }).catch(mishapInBrowser);
    if (typeof credential === 'string') return credential;
    await backend.call('addPasskey', { name, credential }, { language });
    onAdded();
    onClose();
    return null;
  });
  return (
    <FormDialog
      title={t.add}
      submitLabel={t.create}
      attempt={adding}
      onSubmit={form.onSubmit(({ name }) => adding.run(name))}
      onClose={onClose}
    >
      <Alert color="yellow">{t.ownDeviceOnly}</Alert>
      <TextInput data-autofocus label={t.name} description={t.nameHint} {...form.getInputProps('name')} />
      {adding.value && <Alert>{t.mishap[adding.value]}</Alert>}
    </FormDialog>
  );
}
