import type { Inventory, StockCounts, StockEntry } from '@iol/contract';
import { describePower, type ProductKind } from '@iol/domain';
import type { PagedRead } from '../../api';

export type UnitsRead = PagedRead<{ items: StockEntry[] }>;

/** A node holds either more nodes, or the units of a power, which load when it opens. */
export interface TreeNode {
  key: string;
  label: string;
  counts: StockCounts;
  children?(): TreeNode[];
  power?: { warehouseId: string; productId: string };
}

export type TreeRow = { depth: number } & (
  | { type: 'node'; node: TreeNode; isOpen: boolean }
  | { type: 'entry'; entry: StockEntry; continuedBy?: UnitsRead }
  | { type: 'unloaded'; read?: UnitsRead }
  | { type: 'empty' }
);

type Model = Inventory['warehouses'][number]['categories'][number]['models'][number];

function modelNode(warehouseId: string, model: Model): TreeNode {
  const powers = (): TreeNode[] =>
    model.powers.map((power) => ({
      key: `${warehouseId}/${power.productId}`,
      label: describePower(power) || model.model,
      counts: power,
      power: { warehouseId, productId: power.productId },
    }));
  // An injector has no dioptre, so its units hang from the model.
  const [injector] = model.powers[0]?.dioptre === null ? powers() : [];
  return injector ?? { key: `${warehouseId}/lens/${model.model}`, label: model.model, counts: model, children: powers };
}

export function nodesOf({ warehouses }: Inventory, categoryNames: Record<ProductKind, string>): TreeNode[] {
  return warehouses.map((warehouse) => ({
    key: warehouse.id,
    label: warehouse.name,
    counts: warehouse,
    children: () =>
      warehouse.categories.map((category) => ({
        key: `${warehouse.id}/${category.kind}`,
        label: categoryNames[category.kind],
        counts: category,
        children: () => category.models.map((model) => modelNode(warehouse.id, model)),
      })),
  }));
}

const LEVELS_OPEN_AT_FIRST = 2;
const ROWS_TO_LOAD_AHEAD = 15;

function entryRows({ counts }: TreeNode, read: UnitsRead | undefined, depth: number): TreeRow[] {
  if (!read?.data) return [{ type: 'unloaded', depth, read }];
  const { items } = read.data;
  const rows = items.map((entry, index): TreeRow => {
    return { type: 'entry', depth, entry, continuedBy: index >= items.length - ROWS_TO_LOAD_AHEAD ? read : undefined };
  });

  const { count, expired = 0, recalled = 0, pendingReturn = 0 } = counts;
  const isCutShort =
    read.failure && items.reduce((sum, { qty }) => sum + qty, 0) < count + expired + recalled + pendingReturn;
  return isCutShort ? [...rows, { type: 'unloaded', depth, read }] : rows;
}

interface TreeState {
  opened: Record<string, boolean>;
  units: Record<string, UnitsRead>;
}

export function rowsOf(nodes: TreeNode[], state: TreeState, depth = 0): TreeRow[] {
  if (nodes.length === 0) return [{ type: 'empty', depth }];
  return nodes.flatMap((node) => {
    const isOpen = state.opened[node.key] ?? depth < LEVELS_OPEN_AT_FIRST;
    const row: TreeRow = { type: 'node', depth, node, isOpen };
    if (!isOpen) return row;
    const below = node.children
      ? rowsOf(node.children(), state, depth + 1)
      : entryRows(node, state.units[node.key], depth + 1);
    return [row, ...below];
  });
}
