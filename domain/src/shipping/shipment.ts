export const shipmentOutcomes = ['in_transit', 'received', 'damaged', 'missing', 'cancelled'] as const;
export type ShipmentOutcome = (typeof shipmentOutcomes)[number];

export type ShipmentStatus = 'in_transit' | 'received' | 'cancelled';

export const receivingDifferenceKinds = ['missing', 'damaged', 'unexpected'] as const;
export type ReceivingDifferenceKind = (typeof receivingDifferenceKinds)[number];

export function statusOfShipment(counts: { units: number; inTransit: number; cancelled: number }): ShipmentStatus {
  if (counts.inTransit > 0) return 'in_transit';
  return counts.cancelled === counts.units ? 'cancelled' : 'received';
}
