import type { ReactNode } from 'react';
import { useClient } from '../../api';
import { useCommonStrings, useStrings } from '../../i18n';
import {
  Button,
  LeaveGuard,
  Loaded,
  Notice,
  SelectField,
  Sheet,
  TextField,
  useAppNavigation,
  type Collector,
} from '../../ui';
import { strings } from './strings';
import { placeOf, type Transfer } from './use-transfer';

export function DestinationField({ transfer, except }: { transfer: Transfer; except?: string }): ReactNode {
  const t = useStrings(strings);
  const { clientName } = useClient();
  return (
    <Loaded read={transfer.warehouses}>
      {({ items }) =>
        items.length < 2 ? (
          <Notice message={t.noDestination} />
        ) : (
          <SelectField
            label={t.destination}
            hint={transfer.toOtherClient ? t.leavesClient(clientName) : undefined}
            options={items.filter(({ id }) => id !== except).map((each) => ({ value: each.id, label: placeOf(each) }))}
            {...transfer.form.field('toWarehouseId')}
          />
        )
      }
    </Loaded>
  );
}

/** The comment and the ways out. A transfer leads back to the tree, because its units may no longer be this client's. */
export function TransferEnding({ transfer, scanned }: { transfer: Transfer; scanned?: Collector }): ReactNode {
  const t = { ...useCommonStrings(), ...useStrings(strings) };
  const navigation = useAppNavigation();
  const { clientId } = useClient();
  const { form, outcome } = transfer;
  const leave = (): void => navigation.popTo('ClientStock', { clientId });
  return (
    <>
      <TextField label={t.optionalComment} hint={t.commentHint} kind="paragraph" {...form.field('comment')} />
      <LeaveGuard when={((scanned && !scanned.isEmpty) || form.isDirty) && !outcome} onDiscard={scanned?.forget} />
      {outcome ? (
        <Sheet title={t.done} onClose={leave} footer={<Button label={t.continue} onPress={leave} />}>
          <Notice tone="green" message={outcome} />
        </Sheet>
      ) : null}
    </>
  );
}
