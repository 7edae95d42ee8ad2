import type { ReactNode } from 'react';
import { useCommonStrings, useStrings } from '../../i18n';
import { Button, ConfirmDialog, Row, SheetButton, useAppNavigation } from '../../ui';
import { ordersFor, type Draft } from './drafts';
import { strings } from './strings';
import { useOutbox } from './use-outbox';

export function DraftActions({ draft, onDiscard }: { draft: Draft; onDiscard?(): void }): ReactNode {
  const t = useStrings(strings);
  const common = useCommonStrings();
  const navigation = useAppNavigation();
  const { unsent, keep, drop } = useOutbox();
  const itsOrders = ordersFor(draft.id, unsent);

  function edit(): void {
    const draftId = draft.id;
    if (draft.kind === 'surgery') navigation.navigate('NewSurgery', { draftId });
    else if (draft.input.surgeryId) navigation.navigate('RequestLens', { surgeryId: draft.input.surgeryId, draftId });
    else navigation.navigate('OrderForShelf', { draftId });
  }

  function discard(): Promise<void> {
    onDiscard?.();
    return drop([draft, ...itsOrders].map(({ id }) => id));
  }

  return (
    <Row wrap gap="l">
      <Button look="plain" label={t.edit} onPress={edit} />
      <SheetButton look="plain" label={common.discard}>
        {(close) => (
          <ConfirmDialog
            title={t.discardTitle}
            message={t.discardMessage(itsOrders.length)}
            confirmLabel={common.discard}
            onConfirm={discard}
            onClose={close}
          />
        )}
      </SheetButton>
      {draft.failure && (
        <Button look="plain" label={common.tryAgain} onPress={() => keep({ ...draft, failure: undefined })} />
      )}
    </Row>
  );
}
