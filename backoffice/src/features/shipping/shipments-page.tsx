import { unitWords } from '@iol/domain';
import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { usePages } from '../../api';
import { useCommonStrings, useStrings } from '../../i18n';
import { ClientSelect, DataTable, DialogButton, formatMoment, Page, SearchInput, useFilters, useView } from '../../ui';
import { ShipDialog } from './ship-dialog';
import { ShipmentActions } from './shipment-actions';
import { ShipmentLink, ShipmentStatus } from './shipment-cells';
import { strings } from './strings';

export function ShipmentsPage(): ReactNode {
  const [t, common] = [useStrings(strings), useCommonStrings()];
  const [view, viewSwitch] = useView(t.views);
  const { filter, field } = useFilters('listShipments');
  const filters = (
    <>
      {viewSwitch}
      <SearchInput label={t.document} {...field('search')} />
      <ClientSelect {...field('clientId')} />
    </>
  );
  const actions = (
    <>
      <Button variant="light" component={Link} to="/shipments/differences">
        {t.waiting.differences}
      </Button>
      <DialogButton main label={t.newShipment}>
        {(close) => <ShipDialog onClose={close} />}
      </DialogButton>
    </>
  );
  return (
    <Page title={t.shipments} description={t.shipmentsHint} actions={actions} filters={filters}>
      <DataTable
        read={usePages('listShipments', { ...filter, view })}
        empty={t.noShipments}
        columns={[
          { title: t.document, cell: (shipment) => <ShipmentLink {...shipment} /> },
          { title: common.client, cell: ({ clientName }) => clientName },
          { title: t.shippedAt, cell: ({ shippedAt }) => formatMoment(shippedAt) },
          { title: useStrings(unitWords).qty, cell: ({ units }) => units, numeric: true },
          { title: common.status, cell: (shipment) => <ShipmentStatus shipment={shipment} /> },
        ]}
        actions={(shipment) => <ShipmentActions shipment={shipment} />}
      />
    </Page>
  );
}
