import type { Input, WriteName } from '@iol/contract';
import type { ComponentProps, ReactNode } from 'react';
import { useWrite } from '../api';
import { ConfirmDialog } from './confirm-dialog';

interface Props<Name extends WriteName> extends Omit<ComponentProps<typeof ConfirmDialog>, 'attempt' | 'onConfirm'> {
  name: Name;
  input: Input<Name>;
  /** In place of closing. */
  onDone?(): void;
}

/** Asks, sends the write, and closes once it is accepted. */
export function ConfirmWrite<Name extends WriteName>({ name, input, onDone, ...dialog }: Props<Name>): ReactNode {
  const write = useWrite(name);
  return (
    <ConfirmDialog
      {...dialog}
      attempt={write}
      onConfirm={async () => (await write.run(input)).ok && (onDone ?? dialog.onClose)()}
    />
  );
}
