import { stockAlerts, stockRoutes } from '@iol/contract';
import { formatDay, stockMarkWords, unitWords } from '@iol/domain';
import { Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { useLocation, useSearchParams } from 'react-router';
import { usePages, useRead } from '../../api';
import { useCommonStrings, useStrings, useWords } from '../../i18n';
import { Aside, Choice, ClientSelect, DataTable, Page, SearchInput } from '../../ui';
import { strings } from './strings';
import { UnitBadges } from './unit-badges';
import { UnitLink } from './unit-cells';

export function StockPage(): ReactNode {
  const t = useStrings(strings);
  const [common, words, label] = [useCommonStrings(), useWords(), useStrings(unitWords)];
  const alertWords = { ...useStrings(stockMarkWords), lot_unknown: t.lotUnknown };

  // The filters live in the address, so that they are still set on the way back from a unit.
  const [address, setAddress] = useSearchParams();
  // A filter keeps the visit, and the menu starts a new one with an empty search box.
  const location = useLocation();
  const visit = (location.state as string | null) ?? location.key;
  const filter = stockRoutes.listStock.input.safeParse(Object.fromEntries(address)).data ?? {};
  const setter = (name: keyof typeof filter) => (value: string | null | undefined) => {
    const others = [...address].filter(([each]) => each !== name);
    setAddress(value ? [...others, [name, value]] : others, { replace: true, state: visit });
  };
  const choice = (name: keyof typeof filter, title: string, options: [string, string][]): ReactNode => (
    <Choice
      filter
      searchable
      label={title}
      options={Object.fromEntries(options)}
      value={filter[name]}
      onChange={setter(name)}
    />
  );

  const models = useRead('listStockModels', {}).data?.items ?? [];
  const modelOptions = models.map((model): [string, string] => [model, model]);
  const alerts = stockAlerts.map((alert): [string, string] => [alert, alertWords[alert]]);
  const units = usePages('listStock', filter);
  return (
    <Page
      title={t.title}
      description={t.description}
      filters={
        <>
          <SearchInput key={visit} label={t.search} initial={filter.search} onSearch={setter('search')} />
          <ClientSelect value={filter.clientId} onChange={setter('clientId')} />
          <Group gap="xs">
            {choice('model', t.model, modelOptions)}
            {choice('status', common.status, Object.entries(words.unitStatus))}
            {choice('alert', t.alert, alerts)}
          </Group>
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
