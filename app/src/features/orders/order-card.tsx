import type { ListedOrder } from '@iol/contract';
import { describeAddress, describeProduct, formatInstant, isUnshipped, type OrderStatus } from '@iol/domain';
import type { ReactNode } from 'react';
import { useClient } from '../../api';
import { useStrings, useWords } from '../../i18n';
import { Badge, Button, Card, Row, SplitRow, Text, useAppNavigation, type Tone } from '../../ui';
import { strings } from './strings';

const tones: Record<OrderStatus, Tone> = {
  submitted: 'brand',
  confirmed: 'brand',
  shipped: 'amber',
  delivered: 'green',
  cancelled: 'neutral',
};

export function OrderCard({ order, onCancel }: { order: ListedOrder; onCancel(): void }): ReactNode {
  const t = useStrings(strings);
  const words = useWords();
  const navigation = useAppNavigation();
  const { timeZone } = useClient();
  const { surgery, injector, address } = order;
  const purpose = surgery
    ? [surgery.patientRef, words.eyeShort[surgery.eye], formatInstant(surgery.startsAt, timeZone)].join(' · ')
    : words.orderOrigin[order.origin];
  return (
    <Card gap="hair">
      <SplitRow end={<Badge tone={tones[order.status]} label={words.orderStatus[order.status]} />}>
        <Text variant="strong">{describeProduct(order.product)}</Text>
      </SplitRow>
      <Text>{purpose}</Text>
      <Text variant="caption">{`${t.order(order.number)} · ${t.units(order.qty)}`}</Text>
      {injector && <Text variant="caption">{`${words.productKind.injector}: ${injector.model}`}</Text>}
      <Text variant="caption" colour={address ? 'muted' : 'amber'}>
        {address ? describeAddress(address) : t.waitsForAddress}
      </Text>
      <Row wrap gap="l">
        {surgery && (
          <Button
            look="plain"
            label={t.seeSurgery}
            onPress={() => navigation.navigate('Surgery', { id: surgery.id })}
          />
        )}
        {isUnshipped(order) && <Button look="plain" label={t.cancelOrder} onPress={onCancel} />}
      </Row>
    </Card>
  );
}
