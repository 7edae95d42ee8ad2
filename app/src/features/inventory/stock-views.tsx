import PackageCheck from 'lucide-react-native/icons/package-check';
import PackageX from 'lucide-react-native/icons/package-x';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n';
import { EmptyState, Segmented, Subheading } from '../../ui';
import { PowersView } from '../targets';
import { EntryList } from './entry-list';
import { ExpiryView } from './expiry-view';
import { StockTree } from './stock-tree';
import { stockViews, type StockViewsState } from './use-stock-views';
import { viewStrings } from './view-strings';

type Props = StockViewsState & { onOpen(unitId: string): void };

export function StockViews({ view, setView, window, setWindow, reads, onOpen }: Props): ReactNode {
  const t = useStrings(viewStrings);
  // Four names do not fit a narrow phone, so the rarest view has an icon.
  const options = stockViews.map((value) => ({
    value,
    label: t.view[value],
    icon: value === 'missingOrDamaged' ? PackageX : undefined,
  }));
  return (
    <>
      <Segmented label={t.views} options={options} value={view} onChange={setView} />
      {view === 'tree' && <StockTree inventory={reads.tree} onOpen={onOpen} />}
      {view === 'powers' && <PowersView read={reads.powers} />}
      {view === 'expiry' && <ExpiryView units={reads.expiry} window={window} onChoose={setWindow} onOpen={onOpen} />}
      {view === 'missingOrDamaged' && (
        <>
          <Subheading>{t.view.missingOrDamaged}</Subheading>
          <EntryList
            read={reads.missingOrDamaged}
            whenEmpty={<EmptyState icon={PackageCheck} title={t.noneMissing} hint={t.noneMissingHint} />}
            onOpen={onOpen}
          />
        </>
      )}
    </>
  );
}
