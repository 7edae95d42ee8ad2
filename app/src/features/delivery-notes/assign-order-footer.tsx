import type { Output } from '@iol/contract';
import { useState, type ReactNode } from 'react';
import { useStrings } from '../../i18n';
import { Button } from '../../ui';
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
  const [isTyping, setTyping] = useState(false);
  if (!chosen) return <Button label={t.assignOrder} onPress={() => onChoose([])} />;

  function finish(): void {
    setTyping(false);
    onChoose(null);
  }

  return (
    <>
      {idsWithoutOrder.length > 0 && chosen.length === 0 && (
        <Button
          look="secondary"
          label={t.selectLacking(idsWithoutOrder.length)}
          onPress={() => onChoose(idsWithoutOrder)}
        />
      )}
      <Button label={t.assignTo(chosen.length)} disabled={chosen.length === 0} onPress={() => setTyping(true)} />
      {isTyping && (
        <PurchaseOrderSheet
          noteIds={chosen}
          numbered={items.filter(({ id, purchaseOrder }) => purchaseOrder && chosen.includes(id)).length}
          onSaved={finish}
          onClose={() => setTyping(false)}
        />
      )}
    </>
  );
}
