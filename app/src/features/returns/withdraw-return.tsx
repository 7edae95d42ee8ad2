import type { ReturnRequest } from '@iol/contract';
import { countUnits, statusWhenKept } from '@iol/domain';
import type { ReactNode } from 'react';
import { sentences, useStrings } from '../../i18n';
import { ConfirmWrite, SheetButton } from '../../ui';
import { strings } from './strings';

export function WithdrawReturn({ request: { id, lines } }: { request: ReturnRequest }): ReactNode {
  const t = useStrings(strings);
  const pending = lines.filter((line) => line.outcome === 'pending');
  const damaged = countUnits(pending.filter((line) => statusWhenKept(line.reason) === 'damaged'));
  const sound = countUnits(pending) - damaged;
  const consequences = [sound > 0 && t.backInStock(sound), damaged > 0 && t.staysDamaged(damaged)];

  return (
    <SheetButton look="secondary" label={t.withdraw}>
      {(close) => (
        <ConfirmWrite
          name="withdrawReturn"
          input={{ id }}
          title={t.withdrawTitle}
          message={sentences(consequences)}
          confirmLabel={t.confirmWithdraw}
          onClose={close}
        />
      )}
    </SheetButton>
  );
}
