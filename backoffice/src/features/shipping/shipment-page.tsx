import { describeProduct, formatDay, nameBox, shippingWords } from '@iol/domain';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { useRead } from '../../api';
import { useCommonStrings, useLanguage, useStrings } from '../../i18n';
import { DataTable, formatMoment, Page } from '../../ui';
import { OutcomeBadge, ShipmentActions } from './parts';
import { strings } from './strings';

export function ShipmentPage(): ReactNode {
  const t = { ...useCommonStrings(), ...useStrings(strings) };
  const words = useStrings(shippingWords);
  const language = useLanguage();
  const { id = '' } = useParams();
  const { data: shipment, ...read } = useRead('getShipment', { id });
  return (
    <Page
      title={shipment ? words.shipment(shipment.document) : t.shipments}
      description={
        shipment && `${shipment.clientName} · ${formatMoment(shipment.shippedAt)} · ${words.units(shipment.units)}`
      }
      actions={shipment && <ShipmentActions shipment={shipment} />}
    >
      <DataTable
        read={{ ...read, data: shipment && { items: shipment.lines } }}
        empty={t.noShipments}
        columns={[
          { title: t.product, cell: ({ product }) => describeProduct(product) },
          { title: t.label, cell: (line) => nameBox(line, language) },
          { title: t.expiry, cell: ({ expiry }) => formatDay(expiry) },
          { title: t.units, cell: ({ qty }) => qty, numeric: true },
          { title: t.order, cell: ({ orderNumber }) => orderNumber, numeric: true },
          { title: t.status, cell: ({ outcome }) => <OutcomeBadge outcome={outcome} /> },
        ]}
      />
    </Page>
  );
}
