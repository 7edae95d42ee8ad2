import type { ReturnRequest } from '@iol/contract';
import { countUnits, statusWhenKept } from '@iol/domain';
import { useState, type ReactNode } from 'react';
import { useWrite } from '../../api';
import { useStrings } from '../../i18n';
import { Button, ConfirmDialog } from '../../ui';
import { strings } from './strings';

export function WithdrawReturn({ request: { id, lines } }: { request: ReturnRequest }): ReactNode {
  const t = useStrings(strings);
  const withdraw = useWrite('withdrawReturn');
  const [isAsking, setAsking] = useState(false);

  const pending = lines.filter((line) => line.outcome === 'pending');
  const damaged = countUnits(pending.filter((line) => statusWhenKept(line.reason) === 'damaged'));
  const sound = countUnits(pending) - damaged;
  const consequences = [sound > 0 && t.backInStock(sound), damaged > 0 && t.staysDamaged(damaged)];

  function close(): void {
    withdraw.reset();
    setAsking(false);
  }

  return (
    <>
      <Button look="secondary" label={t.withdraw} onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmDialog
          title={t.withdrawTitle}
          message={consequences.filter(Boolean).join(' ')}
          confirmLabel={t.confirmWithdraw}
          attempt={withdraw}
          onConfirm={async () => (await withdraw.run({ id })).ok && close()}
          onClose={close}
        />
      )}
    </>
  );
}
