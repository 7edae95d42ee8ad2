import type { Input, Shipment } from '@iol/contract';
import { countUnits } from '@iol/domain';
import type { ReactNode } from 'react';
import { useWrite } from '../../api';
import { useStrings } from '../../i18n';
import { Button, FailureNotice, Fill, Notice, Row, Sheet, Text, useAppNavigation } from '../../ui';
import { strings } from './strings';
import type { ReceiptDraft } from './use-receipt';

interface Props {
  shipment: Shipment;
  draft: ReceiptDraft;
  onClose(): void;
}

export function FinishSheet({ shipment: { id, inTransit }, draft, onClose }: Props): ReactNode {
  const t = useStrings(strings);
  const navigation = useAppNavigation();
  const write = useWrite('receiveShipment', draft.collector.sendKey);
  const { received, damaged, unexpected, rest: unscanned } = draft.receipt;
  const counts = [
    { label: t.good, count: received.length },
    { label: t.damagedQty, count: damaged.length },
    { label: t.unexpected, count: countUnits(unexpected) },
    { label: t.unscanned, count: unscanned.length },
  ].filter(({ count }) => count > 0);

  async function finish(rest: Input<'receiveShipment'>['rest']): Promise<void> {
    const boxes = draft.boxes.map(({ gtin, serial, lot, qty, damaged }) => ({ gtin, serial, lot, qty, damaged }));
    if (!(await write.run({ id, inTransit, boxes, rest })).ok) return;
    draft.collector.forget();
    navigation.popTo('Shipment', { id });
  }

  const isShort = unscanned.length > 0;
  return (
    <Sheet title={t.finish} onClose={onClose}>
      {counts.map(({ label, count }) => (
        <Row key={label}>
          <Fill>
            <Text>{label}</Text>
          </Fill>
          <Text variant="heading">{count}</Text>
        </Row>
      ))}
      {damaged.length + unexpected.length > 0 && <Notice tone="amber" message={t.differencesHint} />}
      {isShort && <Text variant="strong">{t.restQuestion}</Text>}
      <FailureNotice failure={write.failure} />
      {isShort && (
        <Button look="secondary" label={t.restMissing} disabled={write.isPending} onPress={() => finish('missing')} />
      )}
      <Button label={isShort ? t.restLater : t.confirm} busy={write.isPending} onPress={() => finish('in_transit')} />
    </Sheet>
  );
}
