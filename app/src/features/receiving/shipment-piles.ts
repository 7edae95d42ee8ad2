import type { Output } from '@iol/contract';
import { useEffect } from 'react';
import type { Read } from '../../api';
import { useKeptPiles, type PileId } from '../../ui';

const PREFIX = 'shipment-';

export const pileOfShipment = (id: string): PileId => `${PREFIX}${id}`;

/** A shipment that was received some other way, or cancelled, has no use for the scans left on this device. */
export function useForgetArrived({ data, updatedAt = '' }: Read<Output<'listIncomingShipments'>>): void {
  const { all, drop } = useKeptPiles();
  useEffect(() => {
    if (!data || data.next) return;
    const awaited = data.items.map(({ id }) => pileOfShipment(id));
    const useless = all.filter(
      ({ id, keptAt }) => id.startsWith(PREFIX) && !awaited.includes(id) && keptAt < updatedAt,
    );
    if (useless.length > 0) void drop(useless.map(({ id }) => id));
  }, [all, drop, data, updatedAt]);
}
