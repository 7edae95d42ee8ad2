import type { StockEntry } from '@iol/contract';
import type { ReactNode } from 'react';
import { useRead } from '../../api';
import { useStrings } from '../../i18n';
import { Loaded, Screen, Stepper, type Binding } from '../../ui';
import { strings } from './strings';

/** Only a lot has a quantity to ask for. */
export function QuantityField({ unit, ...binding }: Binding<number> & { unit: StockEntry }): ReactNode {
  const t = useStrings(strings);
  return unit.serial === null && <Stepper label={t.quantity} max={unit.qty} {...binding} />;
}

interface Props {
  id: string;
  title: string;
  children(unit: StockEntry): ReactNode;
}

/** Draws a form once its unit has loaded, and keeps it whatever a later read says: it may hold an unanswered write. */
export function WithUnit({ id, title, children }: Props): ReactNode {
  const read = useRead('getUnit', { id });
  if (read.data) return children(read.data);
  return (
    <Screen title={title}>
      <Loaded read={read}>{children}</Loaded>
    </Screen>
  );
}
