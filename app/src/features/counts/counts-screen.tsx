import { formatInstant, nameCountedModels, permissions } from '@iol/domain';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useClient, useIsAllowed, usePages } from '../../api';
import { useLanguage, useStrings } from '../../i18n';
import { Badge, Button, EmptyState, ListRow, Loaded, LongList, Screen, useAppNavigation } from '../../ui';
import { strings } from './strings';
import { useForgetEnded } from './use-count-scans';

const tones = { open: 'amber', closed: 'green', abandoned: 'neutral' } as const;

export function CountsScreen(): ReactNode {
  const t = useStrings(strings);
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { clientId, clientName, timeZone } = useClient();
  const mayCount = useIsAllowed(permissions.repStock);
  const read = usePages('listCounts', {});
  useForgetEnded(read.data?.items ?? []);

  function open(id: string): void {
    if (mayCount) navigation.navigate('Count', { clientId, id });
    else navigation.navigate('CountReport', { id });
  }

  const footer = mayCount && (
    <Button icon={Plus} label={t.newCount} onPress={() => navigation.navigate('NewCount', { clientId })} />
  );
  return (
    <Screen fixed overline={clientName} title={t.counts} read={read} footer={footer}>
      <Loaded read={read}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon={ClipboardCheck} title={t.none} hint={t.noneHint} />
          ) : (
            <LongList joined items={items} rowHeight={84} read={read}>
              {(count) => (
                <ListRow
                  title={count.warehouseName}
                  subtitle={`${nameCountedModels(count.models, language)}\n${formatInstant(count.startedAt, timeZone)} · ${count.startedByName}`}
                  trailing={<Badge tone={tones[count.status]} label={t.status[count.status]} />}
                  onPress={count.status === 'abandoned' ? undefined : () => open(count.id)}
                />
              )}
            </LongList>
          )
        }
      </Loaded>
    </Screen>
  );
}
