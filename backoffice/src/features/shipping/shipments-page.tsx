import { Button } from '@mantine/core';
import { Plus } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { Link } from 'react-router';
import { usePages } from '../../api';
import { useCommonStrings, useStrings } from '../../i18n';
import { DataTable, formatMoment, Page, useFilters } from '../../ui';
import { ShipmentActions, ShipmentLink, ShipmentStatus } from './parts';
import { ShipDialog } from './ship-dialog';
import { strings } from './strings';

export function ShipmentsPage(): ReactNode {
  const t = { ...useCommonStrings(), ...useStrings(strings) };
  const { input, controls } = useFilters(t.views, t.document);
  const [isShipping, setShipping] = useState(false);
  const actions = (
    <>
      <Button variant="light" component={Link} to="/shipments/differences">
        {t.waiting.differences}
      </Button>
      <Button leftSection={<Plus size={18} />} onClick={() => setShipping(true)}>
        {t.newShipment}
      </Button>
    </>
  );
  return (
    <Page title={t.shipments} actions={actions} filters={controls}>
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
      {isShipping && <ShipDialog onClose={() => setShipping(false)} />}
    </Page>
  );
}
