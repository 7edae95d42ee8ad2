import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { usePages } from '../../api';
import { useCommonStrings, useStrings } from '../../i18n';
import { DataTable, DialogButton, formatMoment, Page, useFilters } from '../../ui';
import { ShipmentActions, ShipmentLink, ShipmentStatus } from './parts';
import { ShipDialog } from './ship-dialog';
import { strings } from './strings';

export function ShipmentsPage(): ReactNode {
  const t = { ...useCommonStrings(), ...useStrings(strings) };
  const { input, controls } = useFilters(t.views, t.document);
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
    <Page title={t.shipments} description={t.shipmentsHint} actions={actions} filters={controls}>
      <DataTable
        read={usePages('listShipments', input)}
        empty={t.noShipments}
        columns={[
          { title: t.document, cell: (shipment) => <ShipmentLink {...shipment} /> },
          { title: t.client, cell: ({ clientName }) => clientName },
          { title: t.shippedAt, cell: ({ shippedAt }) => formatMoment(shippedAt) },
          { title: t.units, cell: ({ units }) => units, numeric: true },
          { title: t.status, cell: (shipment) => <ShipmentStatus shipment={shipment} /> },
        ]}
        actions={(shipment) => <ShipmentActions shipment={shipment} />}
      />
    </Page>
  );
}
