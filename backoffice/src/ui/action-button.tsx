import type { Failure, Input, WriteName } from '@iol/contract';
import { Button, Text, type ButtonProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { useWrite } from '../api';
import { inRow } from './dialog-button';
import { useOpenDialog } from './dialog-host';
import { FormDialog } from './form-dialog';

interface Props<Name extends WriteName> extends Pick<ButtonProps, 'size' | 'disabled'> {
  label: string;
  /** The act's name in its dialog, where a row's short label would be unclear. */
  title?: string;
  route: Name;
  input: Input<Name>;
  /** What follows from the act. With it, the button asks first. */
  consequence?: string;
  danger?: boolean;
  onDone?(): unknown;
}

function ActionDialog<Name extends WriteName>(props: Props<Name> & { failure?: Failure; onClose(): void }): ReactNode {
  const { label, title = label, route, input, consequence, danger, onClose, onDone = onClose } = props;
  const { run, isPending, failure = props.failure } = useWrite(route);
  return (
    <FormDialog
      title={title}
      submitLabel={title}
      danger={danger}
      attempt={{ isPending, failure }}
      onSubmit={() => run({ ...input, file: undefined }, onDone)}
      onClose={onClose}
    >
      {consequence && <Text>{consequence}</Text>}
    </FormDialog>
  );
}

/** A write with nothing to fill in. A failure opens the dialog, to say why and to try again. */
export function ActionButton<Name extends WriteName>(props: Props<Name>): ReactNode {
  const { label, route, input, consequence, danger, size = inRow.size, disabled, onDone } = props;
  const write = useWrite(route);
  const openDialog = useOpenDialog();
  const ask = (failure?: Failure): void =>
    openDialog((close) => <ActionDialog {...props} failure={failure} onClose={close} />);
  return (
    <Button
      size={size}
      variant={danger && size === inRow.size ? 'subtle' : inRow.variant}
      color={danger ? 'red' : undefined}
      disabled={disabled}
      loading={write.isPending}
      onClick={() => (consequence ? ask() : write.run({ ...input, file: undefined }, onDone, ask))}
    >
      {label}
    </Button>
  );
}
