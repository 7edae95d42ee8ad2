import { mishapRoutes, type ImplantUsage } from '@iol/contract';
import type { ReactNode } from 'react';
import { useWrite } from '../../api';
import { useStrings } from '../../i18n';
import { TextField, useForm } from '../../ui';
import { strings } from './strings';
import { useLensText } from './usage-card';
import { WriteSheet } from './write-sheet';

interface Props {
  implant: ImplantUsage;
  atSurgeryId: string;
  onClose(): void;
}

export function ExplantSheet({ implant, atSurgeryId, onClose }: Props): ReactNode {
  const t = useStrings(strings);
  const write = useWrite('explantLens');
  const form = useForm(mishapRoutes.explantLens.input, { id: implant.id, atSurgeryId, reason: '' });
  return (
    <WriteSheet
      title={t.explant}
      subject={useLensText()(implant)}
      result={t.explantResult}
      attempt={write}
      onSubmit={form.submit(async (input) => (await write.run(input)).ok && onClose())}
      onClose={onClose}
    >
      <TextField label={t.reason} hint={t.privateHint} kind="paragraph" autoFocus {...form.field('reason')} />
    </WriteSheet>
  );
}
