import { text } from '@iol/contract';
import { MAX_CODE_LENGTH } from '@iol/domain';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { useStrings } from '../../i18n';
import { Button } from '../button';
import { TextField } from '../form/text-field';
import { useForm } from '../form/use-form';
import { Sheet } from '../sheet';
import { strings } from './strings';

const shape = z.object({ code: text(MAX_CODE_LENGTH) });

export function TypedEntry({ onEnter, onClose }: { onEnter(code: string): unknown; onClose(): void }): ReactNode {
  const t = useStrings(strings);
  const form = useForm(shape, { code: '' });
  const enter = form.submit(({ code }) => {
    onClose();
    onEnter(code);
  });
  return (
    <Sheet title={t.type} onClose={onClose} footer={<Button label={t.check} onPress={enter} />}>
      <TextField
        label={t.serial}
        hint={t.serialHint}
        kind="reference"
        autoFocus
        onSubmit={enter}
        {...form.field('code')}
      />
    </Sheet>
  );
}
