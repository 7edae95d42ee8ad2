import { describeProduct, nameUnit, type Unit } from '@iol/domain';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useLanguage } from '../../i18n';
import { RecordLink } from '../../ui';

/** The product, over a link to the unit's history. */
export function UnitLink({ unit }: { unit: Pick<Unit, 'id' | 'product' | 'serial' | 'lot'> }): ReactNode {
  return (
    <>
      <Text inherit miw="8rem">
        {describeProduct(unit.product)}
      </Text>
      <RecordLink to={`/stock/${unit.id}`}>{nameUnit(unit, useLanguage())}</RecordLink>
    </>
  );
}
