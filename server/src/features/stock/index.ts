import { correctUnit } from './correct-unit';
import { countExpiringStock, listStock, listStockModels } from './list-stock';
import { traceUnit } from './trace-unit';

export const stockHandlers = { correctUnit, countExpiringStock, listStock, listStockModels, traceUnit };
export { selectClientUnits } from './select-client-units';
