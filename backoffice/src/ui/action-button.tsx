import type { Input, WriteName } from '@iol/contract';
import { Button, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useWrite } from '../api';
import { FormDialog } from './form-dialog';

interface Props<Name extends WriteName> {
  label: string;
  route: Name;
  input: Input<Name>;
  /** What follows from the act. With it, the button asks first. */
  consequence?: string;
  danger?: boolean;
}

/** A row's one-click write. A failure opens the dialog, to say why and to try again. */
export function ActionButton<Name extends WriteName>({
  label,
  route,
  input,
  consequence,
  danger,
}: Props<Name>): ReactNode {
  const write = useWrite(route);
  const [isAsking, setAsking] = useState(false);
  const close = (): void => {
    setAsking(false);
    write.reset();
  };
  const run = (): void => write.run({ ...input, file: undefined }, close);
  return (
    <>
      <Button
        size="compact-sm"
        variant="light"
        color={danger ? 'red' : undefined}
        loading={write.isPending}
        onClick={consequence ? () => setAsking(true) : run}
      >
        {label}
      </Button>
      {(isAsking || write.failure) && (
        <FormDialog title={label} submitLabel={label} danger={danger} attempt={write} onSubmit={run} onClose={close}>
          {consequence && <Text>{consequence}</Text>}
        </FormDialog>
      )}
    </>
  );
}
