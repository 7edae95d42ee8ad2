import type { Inventory, Output } from '@iol/contract';
import type { ExpiryWindow } from '@iol/domain';
import { useState } from 'react';
import { usePages, useRead, type Read } from '../../api';
import type { UnitsRead } from './tree-rows';

export const stockViews = ['tree', 'powers', 'expiry', 'missingOrDamaged'] as const;
export type StockView = (typeof stockViews)[number];

export interface StockViewsState {
  view: StockView;
  setView(view: StockView): void;
  window: ExpiryWindow;
  setWindow(window: ExpiryWindow): void;
  reads: {
    tree: Read<Inventory>;
    powers: Read<Output<'listPowerLevels'>>;
    expiry: UnitsRead;
    missingOrDamaged: UnitsRead;
  };
}

/** The reads are kept above the tabs, so that the screen can give the age of the one that shows. */
export function useStockViews(first?: StockView): StockViewsState {
  const [view, setView] = useState(stockViews.find((each) => each === first) ?? 'tree');
  const [window, setWindow] = useState<ExpiryWindow>('expired');
  const reads = {
    tree: useRead('getInventory', view === 'tree' ? {} : null),
    powers: useRead('listPowerLevels', view === 'powers' ? {} : null),
    expiry: usePages('listExpiring', view === 'expiry' ? { window } : null),
    missingOrDamaged: usePages('listMissingOrDamaged', view === 'missingOrDamaged' ? {} : null),
  };
  return { view, setView, window, setWindow, reads };
}
