import { countWords } from '@iol/domain';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useCallback, type ReactNode } from 'react';
import { useClient } from '../../api';
import { useStrings } from '../../i18n';
import { Button, IconButton, ResumePile, Screen, useAppNavigation, type ScreenProps } from '../../ui';
import { StockFinder, StockViews, useStockViews } from '../inventory';
import { strings } from './strings';

export function ClientStockScreen({ clientId }: ScreenProps<'ClientStock'>): ReactNode {
  const t = useStrings(strings);
  const { counts } = useStrings(countWords);
  const navigation = useAppNavigation();
  const views = useStockViews();
  const transfer = (): void => navigation.navigate('ScanTransfer', { clientId });
  const openUnit = useCallback(
    (id: string) => navigation.navigate('RepUnit', { clientId, id }),
    [navigation, clientId],
  );

  return (
    <Screen
      fixed
      overline={t.title}
      title={useClient().clientName}
      read={views.reads[views.view]}
      actions={<IconButton icon={ArrowLeftRight} label={t.scanTransfer} onPress={transfer} />}
      footer={
        views.view === 'tree' && (
          <Button
            icon={ClipboardCheck}
            label={counts}
            onPress={() => navigation.navigate('ClientCounts', { clientId })}
          />
        )
      }
    >
      <StockFinder onOpen={openUnit}>
        <ResumePile id="transfer" title={t.resumeTransfer} onPress={transfer} />
        <StockViews {...views} onOpen={openUnit} />
      </StockFinder>
    </Screen>
  );
}
