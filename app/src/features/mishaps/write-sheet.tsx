import { isAnswered } from '@iol/contract';
import type { ReactNode } from 'react';
import type { AttemptState } from '../../api';
import { useStrings } from '../../i18n';
import { AttemptButton, Notice, Sheet, Stack, Text } from '../../ui';
import { strings } from './strings';

interface Props {
  title: string;
  /** The box that it is about. */
  subject?: { title: string; label: string };
  /** What follows from saying yes. */
  result: string;
  submitLabel?: string;
  attempt: AttemptState;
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
  const t = useStrings(strings);
  const footer = <AttemptButton look="danger" label={submitLabel ?? title} attempt={attempt} onPress={onSubmit} />;
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {attempt.failure && !isAnswered(attempt.failure) && <Notice tone="amber" message={t.inDoubt} />}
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
