import { explantLens } from './explant-lens';
import { listUsages } from './list-usages';
import { moveImplant } from './move-implant';
import { voidImplant } from './void-implant';
import { voidWaste } from './void-waste';
import { wasteUnit } from './waste-unit';

export const mishapHandlers = { explantLens, listUsages, moveImplant, voidImplant, voidWaste, wasteUnit };
