import { mishapRoutes, type ImplantUsage } from '@iol/contract';
import { packStates, productKinds, replacedLensStates } from '@iol/domain';
import type { ReactNode } from 'react';
import { useWrite } from '../../api';
import { useStrings } from '../../i18n';
import { SegmentedField, TextField, useForm } from '../../ui';
import { strings } from './strings';
import { useLensText } from './usage-card';
import { WriteSheet } from './write-sheet';

const shape = mishapRoutes.voidImplant.input.required();

export function VoidSheet({ implant, onClose }: { implant: ImplantUsage; onClose(): void }): ReactNode {
  const t = useStrings(strings);
  const write = useWrite('voidImplant');
  const { id, surgeryId, injector, replacesId } = implant;
  // No box is presumed sealed: an opened one must never go back on the shelf.
  const form = useForm(shape, {
    id,
    surgeryId,
    reason: '',
    injector: injector ? undefined : 'opened',
    replaced: replacesId ? undefined : 'in_the_eye',
  });
  return (
    <WriteSheet
      title={t.void}
      subject={useLensText()(implant)}
      result={t.voidResult}
      attempt={write}
      onSubmit={form.submit(async (input) => (await write.run(input)).ok && onClose())}
      onClose={onClose}
    >
      {productKinds
        .filter((kind) => implant[kind])
        .map((kind) => (
          <SegmentedField
            key={kind}
            label={t.packOf[kind]}
            options={packStates.map((value) => ({ value, label: t.pack[kind][value] }))}
            {...form.field(kind)}
          />
        ))}
      {replacesId && (
        <SegmentedField
          label={t.whereIsReplaced}
          options={replacedLensStates.map((value) => ({ value, label: t.replacedIs[value] }))}
          {...form.field('replaced')}
        />
      )}
      <TextField label={t.reason} hint={t.privateHint} kind="paragraph" {...form.field('reason')} />
    </WriteSheet>
  );
}
