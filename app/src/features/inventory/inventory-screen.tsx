import { countWords } from '@iol/domain';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Download from 'lucide-react-native/icons/download';
import { useCallback, type ReactNode } from 'react';
import { useStrings, useWords } from '../../i18n';
import { DocumentIconButton, IconButton, Screen, useAppNavigation, type ScreenProps } from '../../ui';
import { IncomingCard } from '../receiving';
import { StockFinder } from './stock-finder';
import { StockViews } from './stock-views';
import { strings } from './strings';
import { useStockViews } from './use-stock-views';

export function InventoryScreen({ view }: ScreenProps<'Inventory'>): ReactNode {
  const t = useStrings(strings);
  const { counts } = useStrings(countWords);
  const navigation = useAppNavigation();
  const views = useStockViews(view);
  // The same function each time, or every refresh would draw every row again.
  const openUnit = useCallback((id: string) => navigation.navigate('Unit', { id }), [navigation]);

  return (
    <Screen
      fixed
      title={useWords().module.inventory}
      read={views.reads[views.view]}
      actions={
        <>
          <IconButton icon={ClipboardCheck} label={counts} onPress={() => navigation.navigate('Counts')} />
          <DocumentIconButton name="exportInventory" input={{}} icon={Download} label={t.download} />
        </>
      }
    >
      <StockFinder onOpen={openUnit}>
        {views.view === 'tree' && <IncomingCard />}
        <StockViews {...views} onOpen={openUnit} />
      </StockFinder>
    </Screen>
  );
}
