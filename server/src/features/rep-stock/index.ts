import { adjustStock } from './adjust-stock';
import { listRepWarehouses } from './list-rep-warehouses';
import { transferStock } from './transfer-stock';

export const repStockHandlers = { adjustStock, listRepWarehouses, transferStock };
