import { describeProduct, formatDay, nameUnit, shippingWords, unitWords } from '@iol/domain';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { useRead } from '../../api';
import { useCommonStrings, useLanguage, useStrings } from '../../i18n';
import { DataTable, formatMoment, Loaded, Page, rowsAtHand } from '../../ui';
import { ShipmentActions } from './shipment-actions';
import { OutcomeBadge } from './shipment-cells';
import { strings } from './strings';

export function ShipmentPage(): ReactNode {
  const [t, words, label] = [useStrings(strings), useStrings(shippingWords), useStrings(unitWords)];
  const [common, language] = [useCommonStrings(), useLanguage()];
  const { id = '' } = useParams();
  return (
    <Loaded read={useRead('getShipment', { id })}>
      {(shipment) => (
        <Page
          title={words.shipment(shipment.document)}
          description={[shipment.clientName, formatMoment(shipment.shippedAt), label.units(shipment.units)].join(' · ')}
          actions={<ShipmentActions shipment={shipment} size="sm" />}
        >
          <DataTable
            read={rowsAtHand(shipment.lines)}
            columns={[
              { title: label.product, cell: ({ product }) => describeProduct(product) },
              { title: common.serialOrLot, cell: (line) => nameUnit(line, language) },
              { title: label.expiry, cell: ({ expiry }) => formatDay(expiry) },
              { title: label.qty, cell: ({ qty }) => qty, numeric: true },
              { title: t.order, cell: ({ orderNumber }) => orderNumber, numeric: true },
              { title: common.status, cell: ({ outcome }) => <OutcomeBadge outcome={outcome} /> },
            ]}
          />
        </Page>
      )}
    </Loaded>
  );
}
