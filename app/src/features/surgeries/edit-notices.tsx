import type { Surgery } from '@iol/contract';
import {
  dayIn,
  describeProduct,
  formatDay,
  formatInstant,
  isExpired,
  isSameEye,
  isUnshipped,
  ordersThatFollow,
} from '@iol/domain';
import type { ReactNode } from 'react';
import { useClient, useToday } from '../../api';
import { sentences, useStrings, useWords } from '../../i18n';
import { Button, Card, Detail, Notice, Sheet, Text } from '../../ui';
import { changeStrings } from './change-strings';
import { strings } from './strings';
import type { SurgeryValues } from './surgery-form';

export function ChangedMeanwhile({
  before,
  now,
  onClose,
}: {
  before: Surgery;
  now: Surgery;
  onClose(): void;
}): ReactNode {
  const t = useStrings(strings);
  const says = useStrings(changeStrings);
  const words = useWords();
  const { timeZone } = useClient();
  const facts: [string, (surgery: Surgery) => string][] = [
    [t.date, ({ startsAt }) => formatInstant(startsAt, timeZone)],
    [t.room, ({ room }) => room],
    [words.role.surgeon, ({ surgeonName }) => surgeonName ?? t.noSurgeon],
    [t.patientRef, ({ patientRef }) => patientRef],
    [t.eye, ({ eye }) => words.eye[eye]],
    [t.notes, ({ notes }) => `«${notes}»`],
    [says.lenses, ({ plan }) => plan.map(({ product }) => describeProduct(product)).join('; ') || t.noPlan],
    [t.surgery, ({ status }) => words.surgeryStatus[status]],
  ];
  const changed = facts.filter(([, of]) => of(before) !== of(now));
  return (
    <Sheet title={says.changedMeanwhile} onClose={onClose} footer={<Button label={says.review} onPress={onClose} />}>
      {changed.length > 0 && (
        <Card>
          {changed.map(([label, of]) => (
            <Detail key={label} label={label} value={`${of(before)} → ${of(now)}`} />
          ))}
        </Card>
      )}
      <Text>{says.inputKept}</Text>
    </Sheet>
  );
}

/** What saving would do to the plan and the orders. */
export function EditConsequences({
  surgery,
  values,
}: {
  surgery: Surgery;
  values: Pick<SurgeryValues, 'day' | 'patientRef' | 'eye'>;
}): ReactNode {
  const says = useStrings(changeStrings);
  const { plan, openOrders } = surgery;
  const move = { from: dayIn(surgery.startsAt, useClient().timeZone), to: values.day, today: useToday() };
  const { orders, deliveryDate } = ordersThatFollow(openOrders, move);
  const message = sentences([
    plan.length > 0 && !isSameEye(surgery, values) && says.planNeedsConfirming,
    orders.length > 0 && says.ordersFollow(orders.length, formatDay(deliveryDate)),
    openOrders.some((order) => !isUnshipped(order) && order.deliveryDate > move.to) && says.shipmentComesLate,
    plan.some(({ heldUnit }) => heldUnit && isExpired(heldUnit, move.to)) && says.unitExpiresFirst,
  ]);
  return message ? <Notice message={message} /> : null;
}
