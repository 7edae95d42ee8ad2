import type { Failure } from '@iol/contract';
import type { ReactNode } from 'react';
import { Button, FailureNotice, Sheet, Stack, Text } from '../../ui';

interface Props {
  title: string;
  /** The box that it is about. */
  subject?: { title: string; label: string };
  /** What follows from saying yes. */
  result: string;
  submitLabel?: string;
  attempt: { isPending: boolean; failure: Failure | undefined };
  onSubmit(): unknown;
  onClose(): void;
  children: ReactNode;
}

/** A short form that changes what the records say happened. */
export function WriteSheet({
  title,
  subject,
  result,
  submitLabel,
  attempt,
  onSubmit,
  onClose,
  children,
}: Props): ReactNode {
  const footer = (
    <>
      <FailureNotice failure={attempt.failure} />
      <Button look="danger" label={submitLabel ?? title} busy={attempt.isPending} onPress={onSubmit} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {subject && (
        <Stack gap="none">
          <Text variant="strong">{subject.title}</Text>
          {subject.label ? <Text variant="caption">{subject.label}</Text> : null}
        </Stack>
      )}
      {children}
      <Text variant="caption">{result}</Text>
    </Sheet>
  );
}
