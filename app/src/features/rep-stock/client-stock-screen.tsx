import { countWords } from '@iol/domain';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import PackageCheck from 'lucide-react-native/icons/package-check';
import { useState, type ReactNode } from 'react';
import { useClient, usePages, useRead } from '../../api';
import { useStrings } from '../../i18n';
import { Button, EmptyState, Screen, Segmented, useAppNavigation, type ScreenProps } from '../../ui';
import { EntryList, StockFinder, StockTree } from '../inventory';
import { strings } from './strings';

const tabs = ['tree', 'missingOrDamaged'] as const;

export function ClientStockScreen({ clientId }: ScreenProps<'ClientStock'>): ReactNode {
  const t = useStrings(strings);
  const { counts } = useStrings(countWords);
  const navigation = useAppNavigation();
  const [tab, setTab] = useState<(typeof tabs)[number]>('tree');
  const inventory = useRead('getInventory', {});
  const missingOrDamaged = usePages('listMissingOrDamaged', tab === 'missingOrDamaged' ? {} : null);
  const openUnit = (id: string): void => navigation.navigate('RepUnit', { clientId, id });

  return (
    <Screen
      fixed
      overline={t.title}
      title={useClient().clientName}
      read={tab === 'tree' ? inventory : missingOrDamaged}
      footer={
        <Button
          icon={ClipboardCheck}
          label={counts}
          onPress={() => navigation.navigate('ClientCounts', { clientId })}
        />
      }
    >
      <StockFinder onOpen={openUnit}>
        <Segmented
          label={t.title}
          options={tabs.map((value) => ({ value, label: t[value] }))}
          value={tab}
          onChange={setTab}
        />
        {tab === 'tree' ? (
          <StockTree inventory={inventory} onOpen={openUnit} />
        ) : (
          <EntryList
            read={missingOrDamaged}
            whenEmpty={<EmptyState icon={PackageCheck} title={t.noneMissing} hint={t.noneMissingHint} />}
            onOpen={openUnit}
          />
        )}
      </StockFinder>
    </Screen>
  );
}
