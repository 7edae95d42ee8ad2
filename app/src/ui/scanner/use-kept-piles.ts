import { useUnsent, type UnsentShelf } from '../../api';
import type { Pile } from './collector';

/** A user has at most one of each for a client. */
export type PileId = 'return' | 'transfer' | `shipment-${string}`;

interface KeptPile<Details> {
  id: PileId;
  keptAt: string;
  pile: Pile<Details>;
}

export const useKeptPiles = <Details>(): UnsentShelf<KeptPile<Details>> => useUnsent('pile');
