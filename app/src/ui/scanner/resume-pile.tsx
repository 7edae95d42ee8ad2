import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n';
import { ListCard, ListRow } from '../list';
import { countScans } from './collection';
import { collectorStrings } from './collector-strings';
import { useKeptPiles, type PileId } from './use-kept-piles';

/** The way back to scans that the app closed on, while there are any. */
export function ResumePile({ id, title, onPress }: { id: PileId; title: string; onPress(): void }): ReactNode {
  const t = useStrings(collectorStrings);
  const kept = useKeptPiles().all.find((each) => each.id === id);
  return (
    kept && (
      <ListCard>
        <ListRow icon={ScanLine} title={title} subtitle={t.unsent(countScans(kept.pile))} onPress={onPress} />
      </ListCard>
    )
  );
}
