import type { PlanLine, Surgery } from '@iol/contract';
import { describeProduct, isUnshipped, ordersOfLines, primaryOf } from '@iol/domain';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Boxes from 'lucide-react-native/icons/boxes';
import PackageX from 'lucide-react-native/icons/package-x';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useWrite } from '../../api';
import { sentences, useStrings } from '../../i18n';
import { ConfirmWrite, FailureNotice, ListCard, ListRow, Sheet } from '../../ui';
import { CancelOrderDialog } from '../orders';
import { changeStrings } from './change-strings';
import { useGivingUp } from './use-giving-up';

interface Props {
  surgery: Surgery;
  line: PlanLine;
  onReserve?(): void;
  onClose(): void;
}

export function PlannedLensOptions({ surgery, line, onReserve, onClose }: Props): ReactNode {
  const says = useStrings(changeStrings);
  const makePrimary = useWrite('makePrimary');
  const [asking, setAsking] = useState<'cancelOrder' | 'removeFromPlan'>();
  const givingUp = useGivingUp(surgery, [line]);
  const lens = describeProduct(line.product);
  const order = ordersOfLines(surgery.openOrders, [line]).find(isUnshipped);
  const input = { id: surgery.id, version: surgery.version, planLineId: line.id };

  function reserve(): void {
    onClose();
    onReserve?.();
  }

  if (asking === 'cancelOrder' && order)
    return <CancelOrderDialog order={{ ...order, surgeryId: surgery.id }} onClose={onClose} />;
  if (asking === 'removeFromPlan') {
    return (
      <ConfirmWrite
        name={asking}
        input={input}
        title={says.removeTitle(lens)}
        message={sentences([says.removeResult, givingUp])}
        confirmLabel={says.remove}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={lens} onClose={onClose}>
      <ListCard>
        {line.role === 'backup' && (
          <ListRow
            icon={ArrowUp}
            title={says.makePrimary}
            subtitle={primaryOf(surgery.plan) && says.makePrimaryHint}
            onPress={async () => (await makePrimary.run(input)).ok && onClose()}
          />
        )}
        {onReserve && <ListRow icon={Boxes} title={says.reserve} onPress={reserve} />}
        {order && <ListRow icon={PackageX} title={says.cancelOrder} onPress={() => setAsking('cancelOrder')} />}
        <ListRow icon={Trash} title={says.remove} onPress={() => setAsking('removeFromPlan')} />
      </ListCard>
      <FailureNotice failure={makePrimary.failure} />
    </Sheet>
  );
}
