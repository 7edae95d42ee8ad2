import type { ReactNode } from 'react';
import { useRead } from '../../api';
import { useWords } from '../../i18n';
import { Screen, useAppNavigation } from '../../ui';
import { IncomingCard } from '../receiving';
import { StockFinder } from './stock-finder';
import { StockTree } from './stock-tree';

export function InventoryScreen(): ReactNode {
  const navigation = useAppNavigation();
  const inventory = useRead('getInventory', {});
  const openUnit = (id: string): void => navigation.navigate('Unit', { id });

  return (
    <Screen fixed title={useWords().module.inventory} read={inventory}>
      <StockFinder onOpen={openUnit}>
        <IncomingCard />
        <StockTree inventory={inventory} onOpen={openUnit} />
      </StockFinder>
    </Screen>
  );
}
