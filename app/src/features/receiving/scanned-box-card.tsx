import { MAX_LOT_QTY, nameBoxProduct, nameUnit, shippingWords } from '@iol/domain';
import type { ReactNode } from 'react';
import { useLanguage, useStrings } from '../../i18n';
import { Button, Checkbox, Notice, ScannedCard, Stepper } from '../../ui';
import { strings } from './strings';
import type { ScannedBox } from './use-receipt';

export function ScannedBoxCard({ box }: { box: ScannedBox }): ReactNode {
  const t = useStrings(strings);
  const words = useStrings(shippingWords);
  const name = nameUnit(box, useLanguage());
  const { serial, qty, damaged, awaited, isUnexpected, setQty, setDamaged } = box;
  return (
    <ScannedCard title={nameBoxProduct(box)} label={name} onRemove={box.remove}>
      {isUnexpected && <Notice tone="amber" message={awaited > 0 ? t.expected(awaited) : words.outcome.unexpected} />}
      {!isUnexpected && awaited === 0 && <Notice tone="neutral" message={t.arrivedBefore} />}
      {setQty && <Stepper label={t.qty} max={MAX_LOT_QTY} value={qty} onChange={setQty} />}
      {setQty && qty < awaited && (
        <Button look="secondary" label={t.allOfLot(awaited)} onPress={() => setQty(awaited)} />
      )}
      {awaited > 0 &&
        (serial ? (
          <Checkbox
            bare
            label={t.isDamaged}
            value={damaged > 0}
            onChange={(isDamaged) => setDamaged(Number(isDamaged))}
          />
        ) : (
          <Stepper label={t.damagedQty} min={0} max={qty} value={damaged} onChange={setDamaged} />
        ))}
    </ScannedCard>
  );
}
