import type { Output } from '@iol/contract';
import ScanLine from 'lucide-react-native/icons/scan-line';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAttempt, useCall, usePages } from '../../api';
import { useStrings, useWords } from '../../i18n';
import {
  CandidateList,
  EmptyState,
  FailureNotice,
  IconButton,
  Notice,
  Scanner,
  SearchBox,
  space,
  useSettled,
  type EnteredCode,
} from '../../ui';
import { EntryList } from './entry-list';
import { strings } from './strings';

interface Props {
  onOpen(unitId: string): void;
  /** What shows while nothing is being looked for. */
  children: ReactNode;
}

function Matches({ text, onOpen }: { text: string } & Pick<Props, 'onOpen'>): ReactNode {
  const t = useStrings(strings);
  const settled = useSettled(text);
  const matches = usePages('searchInventory', settled ? { text: settled } : null);
  const noMatch = <EmptyState icon={SearchX} title={t.noMatch} hint={t.noMatchHint} />;
  return <EntryList key={settled} read={matches} whenEmpty={noMatch} onOpen={onOpen} />;
}

/** Finds a unit by typed text, the camera or a keyboard scanner. */
export function StockFinder({ onOpen, children }: Props): ReactNode {
  const t = useStrings(strings);
  const words = useWords();
  const call = useCall();
  const [text, setText] = useState('');
  const [isScanning, setScanning] = useState(false);
  const [miss, setMiss] = useState<Output<'identifyScan'>>();
  const identify = useAttempt((code: string) => call('identifyScan', { code }));
  const sought = text.trim();
  const candidates = miss?.candidates ?? [];

  function startOver(typed = ''): void {
    setText(typed);
    setScanning(false);
    setMiss(undefined);
    identify.reset();
  }

  // A keyboard scanner types into the box when that has the focus, so Enter there is a look-up too.
  async function lookUp({ code }: Pick<EnteredCode, 'code'>, keepMatches = false): Promise<void> {
    const result = await identify.run(code);
    if (!result.ok) return setMiss(undefined);
    const { item, reason } = result.value;
    if (item && !reason) {
      startOver();
      onOpen(item.id);
    } else if (!keepMatches || reason === 'ambiguous' || reason === 'label_mismatch') {
      setText('');
      setMiss(result.value);
    }
  }

  const isLooking = isScanning || sought !== '' || candidates.length > 0;
  const action =
    isLooking || miss ? (
      <IconButton icon={X} label={isScanning ? t.closeCamera : t.clearSearch} onPress={() => startOver()} />
    ) : (
      <IconButton icon={ScanLine} label={t.scan} onPress={() => setScanning(true)} />
    );
  return (
    <>
      <SearchBox
        label={t.search}
        value={text}
        onChange={startOver}
        onSubmit={() => sought && lookUp({ code: sought }, true)}
        action={action}
      />
      {!sought && <FailureNotice failure={identify.failure} />}
      {miss?.reason && candidates.length === 0 && <Notice tone="red" message={words.reason[miss.reason]} />}
      <Scanner prompt={t.scanPrompt} hidden={!isScanning || candidates.length > 0} onScan={lookUp} />
      {candidates.length > 0 && (
        <ScrollView contentContainerStyle={styles.spaced}>
          <CandidateList candidates={candidates} onPick={({ id }) => onOpen(id)} />
        </ScrollView>
      )}
      {sought ? <Matches text={sought} onOpen={onOpen} /> : null}
      {/* Hidden, not dropped, so that the tree comes back as it was left. */}
      <View style={[styles.spaced, isLooking ? styles.hidden : styles.shown]}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({ spaced: { gap: space.m }, shown: { flex: 1 }, hidden: { display: 'none' } });
