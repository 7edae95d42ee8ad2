import { purchaseOrderShape } from '@iol/contract';
import type { ReactNode } from 'react';
import { useWrite } from '../../api';
import { useCommonStrings, useStrings } from '../../i18n';
import { Button, FailureNotice, Notice, Sheet, TextField, useForm } from '../../ui';
import { strings } from './strings';

interface Props {
  noteIds: string[];
  /** The number of a single note, to edit or remove. */
  current?: string | null;
  /** How many of several notes have a number already. */
  numbered?: number;
  onSaved(): void;
  onClose(): void;
}

export function PurchaseOrderSheet({ noteIds, current, numbered = 0, onSaved, onClose }: Props): ReactNode {
  const t = useStrings(strings);
  const write = useWrite('setPurchaseOrder');
  const form = useForm(purchaseOrderShape, { purchaseOrder: current ?? '' });
  const put = async (purchaseOrder: string | null): Promise<unknown> =>
    (await write.run({ noteIds, purchaseOrder })).ok && onSaved();
  const save = form.submit(({ purchaseOrder }) => put(purchaseOrder));
  return (
    <Sheet
      title={t.purchaseOrder}
      onClose={onClose}
      footer={<Button label={useCommonStrings().save} busy={write.isPending} onPress={save} />}
    >
      <TextField
        autoFocus
        kind="reference"
        label={t.orderNumber}
        hint={t.orderHint}
        onSubmit={save}
        {...form.field('purchaseOrder')}
      />
      {numbered > 0 && <Notice tone="amber" message={t.replaces(numbered)} />}
      <FailureNotice failure={write.failure} />
      {current ? <Button look="plain" label={t.removeOrder} onPress={() => put(null)} /> : null}
    </Sheet>
  );
}
