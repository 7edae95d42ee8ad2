import type { ShipmentLine } from '@iol/contract';
import { describeProduct, shippingWords } from '@iol/domain';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n';
import { Badge, ListRow, useLabelText } from '../../ui';

const tones = { received: 'green', damaged: 'red', missing: 'red', cancelled: 'neutral' } as const;

export function LineRow({ line }: { line: ShipmentLine }): ReactNode {
  const words = useStrings(shippingWords);
  const { qty, serial, product, outcome } = line;
  return (
    <ListRow
      title={`${serial ? '' : `${qty} × `}${describeProduct(product)}`}
      subtitle={useLabelText()(line)}
      trailing={outcome !== 'in_transit' && <Badge tone={tones[outcome]} label={words.outcome[outcome]} />}
    />
  );
}
