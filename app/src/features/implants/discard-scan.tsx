import { useState, type ReactNode } from 'react';
import { useCommonStrings, useStrings } from '../../i18n';
import { Button, ConfirmDialog } from '../../ui';
import { strings } from './strings';

export function DiscardScan({ onDiscard }: { onDiscard(): void }): ReactNode {
  const t = useStrings(strings);
  const common = useCommonStrings();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button look="plain" label={t.discard} onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmDialog
          title={t.discardTitle}
          message={t.discardMessage}
          confirmLabel={common.discard}
          onConfirm={onDiscard}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
