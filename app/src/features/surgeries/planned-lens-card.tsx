import type { PlanLine, Surgery } from '@iol/contract';
import { dayIn, describeProduct, formatDay, ordersOfLines, readinessOfLine } from '@iol/domain';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { useClient } from '../../api';
import { useStrings, useWords } from '../../i18n';
import { Button, Card, Fill, IconButton, Row, Text, useAppNavigation, useLabelText } from '../../ui';
import { changeStrings } from './change-strings';
import { PlannedLensOptions } from './planned-lens-options';
import { strings } from './strings';
import { ReadinessBadge } from './surgery-row';

export function PlannedLensCard({ surgery, line }: { surgery: Surgery; line: PlanLine }): ReactNode {
  const t = useStrings(strings);
  const says = useStrings(changeStrings);
  const words = useWords();
  const labelText = useLabelText();
  const navigation = useAppNavigation();
  const [showsOptions, setShowsOptions] = useState(false);
  const isOpen = surgery.status === 'scheduled';
  const readiness = readinessOfLine(line, dayIn(surgery.startsAt, useClient().timeZone));
  const lens = describeProduct(line.product);
  const supply = (): void => navigation.navigate('RequestLens', { surgeryId: surgery.id, planLineId: line.id });
  return (
    <Card gap="xs">
      <Row>
        <Fill>
          <Text variant="caption">{t.planRole[line.role]}</Text>
        </Fill>
        {isOpen && <ReadinessBadge readiness={readiness} isConfirmed={surgery.planConfirmed} />}
      </Row>
      <Row>
        <Fill>
          <Text variant="heading">{lens}</Text>
          {line.heldUnit && (
            <Text variant="caption">{`${labelText(line.heldUnit)}\n${line.heldUnit.warehouseName}`}</Text>
          )}
          {ordersOfLines(surgery.openOrders, [line]).map(({ id, number, status, deliveryDate }) => (
            <Text key={id} variant="caption">
              {t.order(number, words.orderStatus[status], formatDay(deliveryDate))}
            </Text>
          ))}
        </Fill>
        {isOpen && <IconButton icon={Ellipsis} label={says.lensOptions(lens)} onPress={() => setShowsOptions(true)} />}
      </Row>
      {isOpen && readiness === 'no_lens' && <Button look="secondary" label={says.supply} onPress={supply} />}
      {showsOptions && (
        <PlannedLensOptions
          surgery={surgery}
          line={line}
          onReserve={readiness === 'on_its_way' ? supply : undefined}
          onClose={() => setShowsOptions(false)}
        />
      )}
    </Card>
  );
}
