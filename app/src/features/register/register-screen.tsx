import type { Period } from '@iol/contract';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import FileText from 'lucide-react-native/icons/file-text';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { usePages } from '../../api';
import { useStrings } from '../../i18n';
import {
  Button,
  EmptyState,
  IconButton,
  Loaded,
  LongList,
  Screen,
  SearchBox,
  useAppNavigation,
  useSettled,
} from '../../ui';
import { EntryRow } from './entry-row';
import { ExportButton } from './export-button';
import { PeriodRow } from './period-row';
import { strings } from './strings';

export function RegisterScreen(): ReactNode {
  const t = useStrings(strings);
  const navigation = useAppNavigation();
  const [typed, setTyped] = useState('');
  const [period, setPeriod] = useState<Period>({});
  const filter = { ...period, text: useSettled(typed.trim()) || undefined };
  const isFiltered = Object.values(filter).some(Boolean);
  const read = usePages('searchRegister', filter);

  const clear = typed ? <IconButton icon={X} label={t.clear} onPress={() => setTyped('')} /> : null;
  const empty = isFiltered ? (
    <EmptyState icon={SearchX} title={t.noMatch} hint={t.noMatchHint} />
  ) : (
    <EmptyState icon={BookOpenText} title={t.empty} hint={t.emptyHint} />
  );
  return (
    <Screen
      title={t.title}
      read={read}
      fixed={read.data?.items.length !== 0}
      actions={<ExportButton filter={filter} isFiltered={isFiltered} />}
      pinned={
        <>
          <SearchBox label={t.search} value={typed} onChange={setTyped} onSubmit={read.refresh} action={clear} />
          <PeriodRow period={period} onChange={setPeriod} />
        </>
      }
      footer={
        !typed && (
          <Button
            look="secondary"
            icon={FileText}
            label={t.notes}
            onPress={() => navigation.navigate('DeliveryNotes')}
          />
        )
      }
    >
      <Loaded read={read}>
        {({ items }) =>
          items.length === 0 ? (
            empty
          ) : (
            <LongList key={JSON.stringify(filter)} items={items} rowHeight={120} read={read}>
              {(entry) => <EntryRow entry={entry} />}
            </LongList>
          )
        }
      </Loaded>
    </Screen>
  );
}
