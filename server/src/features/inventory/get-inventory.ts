import type { Inventory, StockCounts } from '@iol/contract';
import { shelfStatuses, type Day, type Optics, type ProductKind, type StockMark } from '@iol/domain';
import { sql } from 'kysely';
import { compiledOnce } from '../../db/compiled-once';
import { hasStatus } from '../../db/fragments';
import type { Answer } from '../../http/handler';
import { accept, type ClientScope } from '../../scope';
import { markedStockOf } from './marked-stock';

/** A product's units in a warehouse: all those on the shelf, or those that have the mark. */
interface Tally extends Optics {
  warehouseId: string;
  productId: string;
  kind: ProductKind;
  mark: StockMark | null;
  units: number;
}

const readTallies = compiledOnce(
  (_, { clientId, today }: { clientId: string; today: Day }) => sql<Tally>`
    select tally.*, kind, model, dioptre, nullif(cylinder, 0) as cylinder
    from (
      select warehouse_id, product_id, null as mark, count(*)::int as units
      from stock_item unit where client_id = ${clientId} and ${hasStatus(shelfStatuses)}
      group by product_id, warehouse_id
      union all ${markedStockOf(clientId, today)}
    ) tally join product on product.id = product_id
    order by kind, model, dioptre, cylinder nulls first, gtin`,
);

/** Tallies come in the tree's order, so a node that exists is the last of its siblings. */
function lastOrNew<Node>(siblings: Node[], isIt: (last: Node) => boolean, fresh: NoInfer<Node>): Node {
  const last = siblings.at(-1);
  if (last && isIt(last)) return last;
  siblings.push(fresh);
  return fresh;
}

function add(node: StockCounts, { mark, units }: Tally): void {
  if (mark) node[mark] = (node[mark] ?? 0) + units;
  else node.count += units;
  if (mark === 'expired' || mark === 'recalled') node.count -= units;
}

export async function getInventory({ db, client, today }: ClientScope): Answer<'getInventory'> {
  const [warehouses, tallies] = await Promise.all([
    db.selectFrom('warehouse').select(['id', 'name']).where('clientId', '=', client.id).orderBy('name').execute(),
    readTallies(db, { clientId: client.id, today }),
  ]);
  const tree: Inventory = {
    count: 0,
    warehouses: warehouses.map(({ id, name }) => ({ id, name, count: 0, categories: [] })),
  };

  for (const tally of tallies) {
    const { warehouseId, kind, model, productId, dioptre, cylinder } = tally;
    const warehouse = tree.warehouses.find(({ id }) => id === warehouseId);
    if (!warehouse) continue;
    const category = lastOrNew(warehouse.categories, (last) => last.kind === kind, { kind, count: 0, models: [] });
    const ofModel = lastOrNew(category.models, (last) => last.model === model, { model, count: 0, powers: [] });
    const isPower = (last: Omit<Optics, 'model'>): boolean => last.dioptre === dioptre && last.cylinder === cylinder;
    const power = lastOrNew(ofModel.powers, isPower, { productId, dioptre, cylinder, count: 0 });
    for (const node of [tree, warehouse, category, ofModel, power]) add(node, tally);
  }
  return accept(tree);
}
