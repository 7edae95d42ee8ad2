import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useCommonStrings } from '../../i18n';
import { ConfirmDialog } from '../confirm-dialog';
import { useAppNavigation } from '../navigation';

// A screen that has saved leaves with `replace` or `popTo`; every way of going back is something else.
const AFTER_SAVING = ['REPLACE', 'POP_TO'];

/** Asks before going back would lose what the user typed or scanned. */
export function LeaveGuard({ when, onDiscard }: { when: boolean; onDiscard?(): void }): ReactNode {
  const t = useCommonStrings();
  const navigation = useAppNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(when, ({ data: { action } }) =>
    AFTER_SAVING.includes(action.type) ? navigation.dispatch(action) : setLeaving(action),
  );

  return (
    leaving && (
      <ConfirmDialog
        title={t.discardTitle}
        message={t.discardMessage}
        confirmLabel={t.discard}
        onConfirm={() => {
          onDiscard?.();
          navigation.dispatch(leaving);
        }}
        onClose={() => setLeaving(undefined)}
      />
    )
  );
}
