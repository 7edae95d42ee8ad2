import { newBox, orderLens, parcelOf, ship } from '../../support/shipments';

const shipment = async (clinic, { administrator }) => ({ id: (await ship(administrator, clinic)).id });

export const shippingExamples = {
  confirmOrder: (clinic) => orderLens(clinic),
  cancelUnshipped: (clinic) => orderLens(clinic),
  async deliverOrder(clinic, { administrator }) {
    const order = await orderLens(clinic);
    await ship(administrator, clinic, [newBox(clinic)], { orderId: order.id });
    return order;
  },
  shipLabels: (clinic) => parcelOf(clinic, [newBox(clinic)]),
  getShipment: shipment,
  deliverShipment: shipment,
  cancelShipment: shipment,
};
