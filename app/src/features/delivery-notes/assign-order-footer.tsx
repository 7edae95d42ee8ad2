import type { Output } from '@iol/contract';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n';
import { Button, SheetButton } from '../../ui';
import { PurchaseOrderSheet } from './purchase-order-sheet';
import { strings } from './strings';

interface Props {
  list: Output<'listDeliveryNotes'>;
  /** Null until the user starts choosing. */
  chosen: string[] | null;
  onChoose(ids: string[] | null): void;
}

export function AssignOrderFooter({ list: { items, idsWithoutOrder }, chosen, onChoose }: Props): ReactNode {
  const t = useStrings(strings);
  if (!chosen) return <Button label={t.assignOrder} onPress={() => onChoose([])} />;

  return (
    <>
      {idsWithoutOrder.length > 0 && chosen.length === 0 && (
        <Button
          look="secondary"
          label={t.selectLacking(idsWithoutOrder.length)}
          onPress={() => onChoose(idsWithoutOrder)}
        />
      )}
      <SheetButton label={chosen.length > 0 ? t.assignTo(chosen.length) : t.chooseNotes} disabled={chosen.length === 0}>
        {(close) => (
          <PurchaseOrderSheet
            noteIds={chosen}
            numbered={items.filter(({ id, purchaseOrder }) => purchaseOrder && chosen.includes(id)).length}
            onSaved={() => onChoose(null)}
            onClose={close}
          />
        )}
      </SheetButton>
    </>
  );
}
