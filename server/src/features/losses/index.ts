import { collectUnits, listUnitsToCollect } from './collect-units';
import { countLossesToSettle, listLosses } from './list-losses';
import { settleLosses } from './settle-losses';

export const lossHandlers = { collectUnits, countLossesToSettle, listLosses, listUnitsToCollect, settleLosses };
