import { describeProduct, nameUnit, type Unit } from '@iol/domain';
import { Anchor, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useLanguage } from '../../i18n';
import { formatMoment } from '../../ui';

/** The product, over a link to the unit's history. */
export function UnitLink({ unit }: { unit: Pick<Unit, 'id' | 'product' | 'serial' | 'lot'> }): ReactNode {
  return (
    <>
      <Text inherit fw={600} miw="max-content">
        {describeProduct(unit.product)}
      </Text>
      <Anchor inherit underline="always" component={Link} to={`/stock/${unit.id}`}>
        {nameUnit(unit, useLanguage())}
      </Anchor>
    </>
  );
}

export function Signed({ at, by }: { at: string; by: string | null }): ReactNode {
  return (
    <>
      <Text inherit miw="max-content">
        {formatMoment(at)}
      </Text>
      <Text inherit c="dimmed">
        {by}
      </Text>
    </>
  );
}
