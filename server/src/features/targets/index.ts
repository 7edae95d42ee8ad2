import { listPowerLevels } from './list-power-levels';
import { orderMissing } from './order-missing';
import { setTargets } from './set-targets';

export const targetHandlers = { listPowerLevels, orderMissing, setTargets };
export { unitsShort } from './supply';
