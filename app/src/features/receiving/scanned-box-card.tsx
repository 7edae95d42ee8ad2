import { MAX_LOT_QTY, nameBox, nameBoxProduct, shippingWords } from '@iol/domain';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useLanguage, useStrings } from '../../i18n';
import { Badge, Button, Card, Checkbox, Fill, IconButton, Row, Stepper, Text } from '../../ui';
import { strings } from './strings';
import type { ScannedBox } from './use-receipt';

export function ScannedBoxCard({ box }: { box: ScannedBox }): ReactNode {
  const t = useStrings(strings);
  const words = useStrings(shippingWords);
  const name = nameBox(box, useLanguage());
  const { serial, qty, damaged, awaited, isUnexpected, setQty, setDamaged } = box;
  return (
    <Card gap="xs">
      <Row gap="xs">
        <Fill>
          <Text variant="strong">{nameBoxProduct(box)}</Text>
          <Row gap="s" wrap>
            <Text variant="caption">{name}</Text>
            {isUnexpected && (
              <Badge tone="amber" label={awaited > 0 ? t.expected(awaited) : words.outcome.unexpected} />
            )}
            {!isUnexpected && awaited === 0 && <Badge tone="neutral" label={t.arrivedBefore} />}
          </Row>
        </Fill>
        <IconButton icon={Trash2} label={t.remove(name)} onPress={box.remove} />
      </Row>
      {setQty && <Stepper label={t.qty} max={MAX_LOT_QTY} value={qty} onChange={setQty} />}
      {setQty && qty < awaited && (
        <Button look="secondary" label={t.allOfLot(awaited)} onPress={() => setQty(awaited)} />
      )}
      {awaited > 0 &&
        (serial ? (
          <Checkbox label={t.isDamaged} value={damaged > 0} onChange={(isDamaged) => setDamaged(Number(isDamaged))} />
        ) : (
          <Stepper label={t.damagedQty} min={0} max={qty} value={damaged} onChange={setDamaged} />
        ))}
    </Card>
  );
}
