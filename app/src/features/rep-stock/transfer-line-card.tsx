import type { FailureCode } from '@iol/contract';
import { describeProduct, type Unit } from '@iol/domain';
import type { ReactNode } from 'react';
import { usePages } from '../../api';
import { useStrings } from '../../i18n';
import { FailureNotice, ScannedCard, SelectField, Stepper, useLabelText, type Binding } from '../../ui';
import { strings } from './strings';

interface Props {
  unit: Unit;
  qty: Binding<number>;
  problem: FailureCode | null;
  onTakeFrom(twin: Unit): void;
  onRemove(): void;
}

/** A lot's label says neither how many boxes there are, nor which warehouse they come from. */
function LotFields({ unit, qty, onTakeFrom }: Omit<Props, 'problem' | 'onRemove'>): ReactNode {
  const t = useStrings(strings);
  const { data } = usePages('searchInventory', { text: unit.lot ?? '' });
  const piles = (data?.items ?? []).filter(
    ({ serial, lot, gtin, status }) =>
      serial === null && lot === unit.lot && gtin === unit.gtin && status === 'in_stock',
  );
  const pileIn = (id: string): (typeof piles)[number] | undefined => piles.find((pile) => pile.warehouseId === id);
  return (
    <>
      {piles.length > 1 && (
        <SelectField
          label={t.origin}
          options={piles.map((pile) => ({ value: pile.warehouseId, label: pile.warehouseName, badge: `${pile.qty}` }))}
          value={unit.warehouseId}
          onChange={(id) => onTakeFrom(pileIn(id) ?? unit)}
        />
      )}
      <Stepper label={t.quantity} max={pileIn(unit.warehouseId)?.qty ?? Infinity} {...qty} />
    </>
  );
}

export function TransferLineCard({ unit, problem, onRemove, ...lot }: Props): ReactNode {
  return (
    <ScannedCard
      title={describeProduct(unit.product)}
      label={`${useLabelText()(unit)}\n${unit.warehouseName}`}
      onRemove={onRemove}
    >
      {problem && <FailureNotice failure={{ code: problem }} />}
      {unit.serial === null && <LotFields unit={unit} {...lot} />}
    </ScannedCard>
  );
}
