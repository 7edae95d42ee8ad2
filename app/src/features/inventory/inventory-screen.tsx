import { countWords } from '@iol/domain';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useRead } from '../../api';
import { useStrings, useWords } from '../../i18n';
import { DocumentIconButton, IconButton, Screen, useAppNavigation } from '../../ui';
import { IncomingCard } from '../receiving';
import { StockFinder } from './stock-finder';
import { StockTree } from './stock-tree';
import { strings } from './strings';

export function InventoryScreen(): ReactNode {
  const t = useStrings(strings);
  const { counts } = useStrings(countWords);
  const navigation = useAppNavigation();
  const inventory = useRead('getInventory', {});
  const openUnit = (id: string): void => navigation.navigate('Unit', { id });

  return (
    <Screen
      fixed
      title={useWords().module.inventory}
      read={inventory}
      actions={
        <>
          <IconButton icon={ClipboardCheck} label={counts} onPress={() => navigation.navigate('Counts')} />
          <DocumentIconButton name="exportInventory" input={{}} icon={Download} label={t.download} />
        </>
      }
    >
      <StockFinder onOpen={openUnit}>
        <IncomingCard />
        <StockTree inventory={inventory} onOpen={openUnit} />
      </StockFinder>
    </Screen>
  );
}
