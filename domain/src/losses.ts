import { canMove } from './stock/transitions';
import { unitStatuses, type UnitStatus } from './stock/unit';

export const lossKinds = ['missing', 'damaged', 'wasted'] as const satisfies UnitStatus[];

export const lossSettlements = ['billed', 'written_off'] as const;

/** A loss is recovered, however it was settled, once its unit is back in stock or turns out to be implanted. */
export const lossStatuses = ['waiting', ...lossSettlements, 'recovered'] as const;
export type LossStatus = (typeof lossStatuses)[number];

export const isCollectable = (status: UnitStatus): boolean => canMove('collected', status, 'returned');
export const collectableStatuses = unitStatuses.filter(isCollectable);
