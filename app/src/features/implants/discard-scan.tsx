import type { ReactNode } from 'react';
import { useCommonStrings, useStrings } from '../../i18n';
import { ConfirmDialog, SheetButton } from '../../ui';
import { strings } from './strings';

export function DiscardScan({ onDiscard }: { onDiscard(): void }): ReactNode {
  const t = useStrings(strings);
  const common = useCommonStrings();
  return (
    <SheetButton look="plain" label={t.discard}>
      {(close) => (
        <ConfirmDialog
          title={t.discardTitle}
          message={t.discardMessage}
          confirmLabel={common.discard}
          onConfirm={onDiscard}
          onClose={close}
        />
      )}
    </SheetButton>
  );
}
