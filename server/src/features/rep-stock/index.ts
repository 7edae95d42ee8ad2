import { adjustStock } from './adjust-stock';
import { listRepWarehouses } from './list-rep-warehouses';
import { listVisits } from './list-visits';
import { transferStock } from './transfer-stock';

export const repStockHandlers = { adjustStock, listRepWarehouses, listVisits, transferStock };
