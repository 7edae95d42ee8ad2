import type { ReactNode } from 'react';
import type { AttemptState } from '../api';
import { useCommonStrings } from '../i18n';
import { AttemptButton } from './attempt-button';
import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

interface Props {
  title: string;
  /** What follows from saying yes. */
  message: string;
  confirmLabel: string;
  /** For an act that loses nothing. */
  isHarmless?: boolean;
  attempt?: AttemptState;
  onConfirm(): unknown;
  onClose(): void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  isHarmless,
  attempt,
  onConfirm,
  onClose,
}: Props): ReactNode {
  const t = useCommonStrings();
  const footer = (
    <>
      <AttemptButton
        look={isHarmless ? 'primary' : 'danger'}
        label={confirmLabel}
        attempt={attempt}
        onPress={onConfirm}
      />
      <Button look="plain" label={t.back} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Text>{message}</Text>
    </Sheet>
  );
}
