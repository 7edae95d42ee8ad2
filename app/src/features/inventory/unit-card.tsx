import type { StockEntry } from '@iol/contract';
import { describeProduct } from '@iol/domain';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n';
import { Card, Detail, Row, Stack, Text, useLabelText } from '../../ui';
import { UnitBadges } from './marks';
import { strings } from './strings';

export function UnitCard({ unit }: { unit: StockEntry }): ReactNode {
  const t = useStrings(strings);
  const labelText = useLabelText();
  return (
    <Card>
      <Stack gap="hair">
        <Text variant="heading">{describeProduct(unit.product)}</Text>
        <Text variant="caption" selectable>
          {labelText(unit)}
        </Text>
      </Stack>
      <Row wrap gap="xs">
        <UnitBadges unit={unit} />
      </Row>
      <Row wrap top gap="xl">
        <Detail label={t.warehouse} value={unit.warehouseName} />
        {unit.serial ? (
          <Detail label={t.lot} value={unit.lot} />
        ) : (
          <Detail label={t.quantity} value={t.units(unit.qty)} />
        )}
      </Row>
    </Card>
  );
}
