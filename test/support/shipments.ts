import { plusDays, writeUdi } from '@iol/domain';

let counter = 1000;

/** A box in the supplier's warehouse, which the server does not know yet. */
export const newBox = (clinic, product = clinic.lensProduct, label = {}) => ({
  gtin: product.gtin,
  serial: `BX${++counter}`,
  lot: null,
  expiry: plusDays(clinic.today(), 700),
  ...label,
});

export const newCartridge = (clinic, qty) => newBox(clinic, clinic.injectorProduct, { serial: null, lot: 'LC7', qty });

export const parcelOf = (clinic, boxes, fields = {}) => ({
  clientId: clinic.id,
  warehouse: clinic.warehouses[0],
  document: `EXP-${++counter}`,
  labels: boxes.map((box) => ({ code: box.code ?? writeUdi(box), qty: box.qty })),
  ...fields,
});

/** Ships the boxes, and gives the shipment with its lines. */
export async function ship(supplier, clinic, boxes = [newBox(clinic)], fields) {
  return supplier.call('getShipment', await supplier.call('shipLabels', parcelOf(clinic, boxes, fields)));
}

export const orderLens = (clinic, fields) =>
  clinic.surgeon.call('requestLens', { productId: clinic.lensProduct.id, ...fields });
