import type { Failure } from '@iol/contract';
import type { ReactNode } from 'react';
import { useCommonStrings } from '../i18n';
import { Button } from './button';
import { FailureNotice } from './notice';
import { Sheet } from './sheet';
import { Text } from './text';

interface Props {
  title: string;
  /** What follows from saying yes. */
  message: string;
  confirmLabel: string;
  attempt?: { isPending: boolean; failure: Failure | undefined };
  onConfirm(): unknown;
  onClose(): void;
}

export function ConfirmDialog({ title, message, confirmLabel, attempt, onConfirm, onClose }: Props): ReactNode {
  const t = useCommonStrings();
  return (
    <Sheet title={title} onClose={onClose}>
      <Text>{message}</Text>
      <FailureNotice failure={attempt?.failure} />
      <Button look="danger" label={confirmLabel} busy={attempt?.isPending} onPress={onConfirm} />
      <Button look="plain" label={t.back} onPress={onClose} />
    </Sheet>
  );
}
