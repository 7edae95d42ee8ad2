import type { Loss } from '@iol/contract';
import { unitWords, type LossSettlement } from '@iol/domain';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useWrite } from '../../api';
import { useStrings } from '../../i18n';
import { FormDialog } from '../../ui';
import { strings } from './strings';

export interface Settling {
  losses: Loss[];
  settlement: LossSettlement;
}

export function SettleDialog({ losses, settlement, onClose }: Settling & { onClose(): void }): ReactNode {
  const t = useStrings(strings);
  const units = useStrings(unitWords).units(losses.length);
  const settle = useWrite('settleLosses');
  const bills = settlement === 'billed';
  return (
    <FormDialog
      title={`${t.settle[settlement]} ${units}`}
      submitLabel={t.settle[settlement]}
      danger={!bills}
      attempt={settle}
      onSubmit={() => settle.run({ lossIds: losses.map(({ id }) => id), settlement }, onClose)}
      onClose={onClose}
    >
      <Text>{bills ? t.billConsequence(losses.length) : t.writeOffConsequence(units)}</Text>
    </FormDialog>
  );
}
