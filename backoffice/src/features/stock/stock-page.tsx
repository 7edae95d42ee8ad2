import { stockAlerts } from '@iol/contract';
import { formatDay, stockMarkWords, unitWords } from '@iol/domain';
import type { ReactNode } from 'react';
import { usePages, useRead } from '../../api';
import { useCommonStrings, useStrings, useWords } from '../../i18n';
import { Aside, Choice, ClientSelect, DataTable, Page, SearchInput, useFilters } from '../../ui';
import { strings } from './strings';
import { UnitBadges } from './unit-badges';
import { UnitLink } from './unit-link';

export function StockPage(): ReactNode {
  const t = useStrings(strings);
  const [common, words, label] = [useCommonStrings(), useWords(), useStrings(unitWords)];
  const alertWords = { ...useStrings(stockMarkWords), lot_unknown: t.lotUnknown };
  const alerts = Object.fromEntries(stockAlerts.map((alert) => [alert, alertWords[alert]]));
  const models = Object.fromEntries(useRead('listStockModels', {}).data?.items.map((model) => [model, model]) ?? []);
  const { filter, field } = useFilters('listStock');
  const units = usePages('listStock', filter);
  return (
    <Page
      title={t.title}
      description={t.description}
      filters={
        <>
          <SearchInput label={t.search} {...field('search')} />
          <ClientSelect {...field('clientId')} />
          <Choice filter searchable label={t.model} options={models} {...field('model')} />
          <Choice filter label={common.status} options={words.unitStatus} {...field('status')} />
          <Choice<string> filter label={t.alert} options={alerts} {...field('alert')} />
        </>
      }
    >
      <DataTable
        read={units}
        empty={t.empty}
        columns={[
          { title: label.product, cell: (unit) => <UnitLink unit={unit} /> },
          { title: label.lot, cell: ({ lot }) => lot ?? '—' },
          { title: label.expiry, cell: ({ expiry }) => formatDay(expiry) },
          {
            title: common.client,
            cell: ({ clientName, warehouseName }) => (
              <>
                {clientName}
                <Aside>{warehouseName}</Aside>
              </>
            ),
          },
          { title: common.status, cell: (unit) => units.data && <UnitBadges unit={unit} today={units.data.today} /> },
          { title: label.qty, numeric: true, cell: ({ qty }) => qty },
        ]}
      />
    </Page>
  );
}
