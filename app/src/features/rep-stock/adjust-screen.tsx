import { repStockRoutes, stockLine, type StockEntry } from '@iol/contract';
import { possibleFindings } from '@iol/domain';
import type { ReactNode } from 'react';
import { useClient, useWrite } from '../../api';
import { useStrings } from '../../i18n';
import {
  Button,
  FailureNotice,
  Field,
  LeaveGuard,
  Notice,
  Screen,
  Segmented,
  TextField,
  useAppNavigation,
  useForm,
  type ScreenProps,
} from '../../ui';
import { UnitCard } from '../inventory';
import { strings } from './strings';
import { QuantityField, WithUnit } from './unit-form';

const shape = repStockRoutes.adjustStock.input.omit({ lines: true }).extend({ qty: stockLine.shape.qty });

function AdjustForm({ unit }: { unit: StockEntry }): ReactNode {
  const t = useStrings(strings);
  const navigation = useAppNavigation();
  const { clientId, clientName } = useClient();
  const adjust = useWrite('adjustStock');
  const findings = possibleFindings(unit);
  const form = useForm(shape, { finding: findings[0], comment: '', qty: 1 });
  const { finding } = form.values;

  const save = form.submit(async ({ qty, ...adjustment }) => {
    const result = await adjust.run({ ...adjustment, lines: [{ stockItemId: unit.id, qty }] });
    if (result.ok) navigation.popTo('RepUnit', { clientId, id: unit.id });
  });

  const footer = (
    <>
      <FailureNotice failure={adjust.failure} />
      <Button label={t.saveAdjustment} busy={adjust.isPending} onPress={save} />
    </>
  );
  return (
    <Screen overline={clientName} title={t.adjust} footer={footer}>
      <UnitCard unit={unit} />
      {unit.status === 'reserved' && <Notice tone="amber" message={t.losesHold} />}
      <Field label={t.finding} hint={finding && t.outcome[finding]} error={form.field('finding').error}>
        <Segmented
          label={t.finding}
          options={findings.map((value) => ({ value, label: t.findings[value] }))}
          {...form.field('finding')}
        />
      </Field>
      <QuantityField unit={unit} {...form.field('qty')} />
      <TextField label={t.comment} hint={t.commentHint} kind="paragraph" {...form.field('comment')} />
      <LeaveGuard when={form.isDirty} />
    </Screen>
  );
}

export function AdjustScreen({ id }: ScreenProps<'AdjustUnit'>): ReactNode {
  return (
    <WithUnit id={id} title={useStrings(strings).adjust}>
      {(unit) => <AdjustForm unit={unit} />}
    </WithUnit>
  );
}
