import { repStockRoutes, unitQty, type StockEntry } from '@iol/contract';
import { possibleFindings } from '@iol/domain';
import type { ReactNode } from 'react';
import { useClient, useRead, useWrite } from '../../api';
import { useStrings } from '../../i18n';
import {
  AttemptButton,
  LeaveGuard,
  LoadedScreen,
  Notice,
  Screen,
  SegmentedField,
  TextField,
  useAppNavigation,
  useForm,
  type ScreenProps,
} from '../../ui';
import { UnitCard } from '../inventory';
import { QuantityField } from './quantity-field';
import { strings } from './strings';

const shape = repStockRoutes.adjustStock.input.omit({ lines: true }).extend({ qty: unitQty.shape.qty });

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

  const footer = <AttemptButton label={t.saveAdjustment} attempt={adjust} onPress={save} />;
  return (
    <Screen overline={clientName} title={t.adjust} footer={footer}>
      <UnitCard unit={unit} />
      {unit.status === 'reserved' && <Notice tone="amber" message={t.losesHold} />}
      <SegmentedField
        label={t.finding}
        hint={finding && t.outcome[finding]}
        options={findings.map((value) => ({ value, label: t.findings[value] }))}
        {...form.field('finding')}
      />
      <QuantityField unit={unit} {...form.field('qty')} />
      <TextField label={t.comment} hint={t.commentHint} kind="paragraph" {...form.field('comment')} />
      <LeaveGuard when={form.isDirty} />
    </Screen>
  );
}

export function AdjustScreen({ id }: ScreenProps<'AdjustUnit'>): ReactNode {
  return (
    <LoadedScreen read={useRead('getUnit', { id })} title={useStrings(strings).adjust}>
      {(unit) => <AdjustForm unit={unit} />}
    </LoadedScreen>
  );
}
