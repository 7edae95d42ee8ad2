import type { StockEntry } from '@iol/contract';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n';
import { Stepper, type Binding } from '../../ui';
import { strings } from './strings';

/** Only a lot has a quantity to ask for. */
export function QuantityField({ unit, ...binding }: Binding<number> & { unit: StockEntry }): ReactNode {
  const t = useStrings(strings);
  return unit.serial === null && <Stepper label={t.quantity} max={unit.qty} {...binding} />;
}
