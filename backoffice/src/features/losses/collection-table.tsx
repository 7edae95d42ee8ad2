import { unitWords } from '@iol/domain';
import type { ReactNode } from 'react';
import { usePages } from '../../api';
import { useCommonStrings, useStrings, useWords } from '../../i18n';
import { ActionButton } from '../../ui';
import { UnitLink } from '../stock';
import { ChoosingTable } from './choosing-table';
import { strings } from './strings';

export function CollectionTable({ clientId }: { clientId?: string }): ReactNode {
  const [t, label, common, words] = [useStrings(strings), useStrings(unitWords), useCommonStrings(), useWords()];
  return (
    <ChoosingTable
      read={usePages('listUnitsToCollect', { clientId })}
      empty={t.empty.collect}
      columns={[
        { title: label.product, cell: (unit) => <UnitLink unit={unit} /> },
        { title: common.client, cell: ({ clientName }) => clientName },
        { title: common.warehouse, cell: ({ warehouseName }) => warehouseName },
        { title: common.status, cell: ({ status }) => words.unitStatus[status] },
      ]}
      actions={(units) => (
        <ActionButton
          label={t.collect}
          route="collectUnits"
          input={{ stockItemIds: units.map(({ id }) => id) }}
          consequence={t.collectConsequence(label.units(units.length))}
        />
      )}
    />
  );
}
