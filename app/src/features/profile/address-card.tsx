import type { Address } from '@iol/contract';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useStrings, useWords } from '../../i18n';
import { Badge, Card, Chevron, Fill, Row, Text } from '../../ui';
import { strings } from './strings';

const kindIcons = { shipping: Truck, billing: ReceiptText };

export function AddressCard({ address, onEdit }: { address: Address; onEdit?(): void }): ReactNode {
  const t = useStrings(strings);
  const words = useWords();
  const { kind, isDefault, line1, postalCode, city, country } = address;

  return (
    <Card gap="s" onPress={onEdit}>
      <Row>
        <Fill>
          <Text variant="strong">{line1}</Text>
          <Text variant="caption">{`${postalCode} ${city} · ${words.country[country]}`}</Text>
        </Fill>
        {onEdit && <Chevron />}
      </Row>
      <Row gap="s" wrap>
        <Badge tone="brand" icon={kindIcons[kind]} label={words.addressKind[kind]} />
        {isDefault && <Badge label={t.isDefault} />}
      </Row>
    </Card>
  );
}
