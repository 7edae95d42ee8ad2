import type { Inventory, StockCounts } from '@iol/contract';
import { stockMarks } from '@iol/domain';
import type { Answer } from '../../http/handler';
import { accept, type ClientScope } from '../../scope';
import { countStock, type ProductCount } from './count-stock';

/** Counts come in the tree's order, so a node that exists is the last of its siblings. */
function lastOrNew<Node>(siblings: Node[], identity: (keyof Node)[], fresh: NoInfer<Node>): Node {
  const last = siblings.at(-1);
  if (last && identity.every((field) => last[field] === fresh[field])) return last;
  siblings.push(fresh);
  return fresh;
}

function add(node: StockCounts, counted: ProductCount): void {
  node.count += counted.count;
  for (const mark of stockMarks) if (counted[mark]) node[mark] = (node[mark] ?? 0) + counted[mark];
}

export async function getInventory(scope: ClientScope): Answer<'getInventory'> {
  const [counts, warehouses] = await Promise.all([
    countStock(scope),
    scope.db
      .selectFrom('warehouse')
      .select(['id', 'name'])
      .where('clientId', '=', scope.client.id)
      .orderBy('name')
      .execute(),
  ]);
  const tree: Inventory = { count: 0, warehouses: warehouses.map((each) => ({ ...each, count: 0, categories: [] })) };

  for (const counted of counts) {
    const { warehouseId, kind, model, productId, dioptre, cylinder } = counted;
    const warehouse = tree.warehouses.find(({ id }) => id === warehouseId);
    if (!warehouse) continue;
    const category = lastOrNew(warehouse.categories, ['kind'], { kind, count: 0, models: [] });
    const ofModel = lastOrNew(category.models, ['model'], { model, count: 0, powers: [] });
    const power = lastOrNew(ofModel.powers, ['dioptre', 'cylinder'], { productId, dioptre, cylinder, count: 0 });
    for (const node of [tree, warehouse, category, ofModel, power]) add(node, counted);
  }
  return accept(tree);
}
