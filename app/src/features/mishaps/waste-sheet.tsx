import { mishapRoutes } from '@iol/contract';
import { choosableWasteReasons, describeProduct, wasteReasonWords, type Unit } from '@iol/domain';
import type { ReactNode } from 'react';
import { useClient, useWrite } from '../../api';
import { useStrings, useWords } from '../../i18n';
import { Checkbox, SegmentedField, SelectField, TextField, useForm, useLabelText } from '../../ui';
import { strings } from './strings';
import { WriteSheet } from './write-sheet';

interface Props {
  surgeryId: string;
  /** The boxes in hand. With a lens and its injector, the user says which. */
  units: Unit[];
  onWasted(stockItemId: string): void;
  onClose(): void;
}

export function WasteSheet({ surgeryId, units, onWasted, onClose }: Props): ReactNode {
  const t = useStrings(strings);
  const words = useWords();
  const reasons = useStrings(wasteReasonWords);
  const labelText = useLabelText();
  const write = useWrite('wasteUnit');
  const form = useForm(mishapRoutes.wasteUnit.input, {
    surgeryId,
    stockItemId: units[0]?.id,
    reasonText: '',
    restock: useClient().autoRestock,
  });
  const unit = units.find(({ id }) => id === form.values.stockItemId);
  return (
    <WriteSheet
      title={t.waste}
      subject={unit && { title: describeProduct(unit.product), label: labelText(unit) }}
      result={t.wasteResult}
      submitLabel={t.recordWaste}
      attempt={write}
      onSubmit={form.submit(async (input) => (await write.run(input)).ok && onWasted(input.stockItemId))}
      onClose={onClose}
    >
      {units.length > 1 && (
        <SegmentedField
          label={t.whichBox}
          options={units.map(({ id, product }) => ({ value: id, label: words.productKind[product.kind] }))}
          {...form.field('stockItemId')}
        />
      )}
      <SelectField
        label={t.reason}
        options={choosableWasteReasons.map((value) => ({ value, label: reasons[value] }))}
        {...form.field('reason')}
      />
      <TextField label={t.details} hint={t.privateHint} {...form.field('reasonText')} />
      <Checkbox label={t.restock} {...form.field('restock')} />
    </WriteSheet>
  );
}
