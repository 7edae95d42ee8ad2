import type { Failure } from '@iol/contract';
import { Button, Group, Modal, Stack } from '@mantine/core';
import { useEffect, useState, type ReactNode } from 'react';
import { useCommonStrings } from '../i18n';
import { FailureAlert } from './loaded';

interface Props {
  title: string;
  submitLabel?: string;
  danger?: boolean;
  wide?: boolean;
  attempt: { isPending: boolean; failure: Failure | undefined };
  onSubmit(): void;
  onClose(): void;
  children: ReactNode;
}

/** Open for as long as it is drawn. A stray click outside, or Escape, does not lose what was typed. */
export function FormDialog({
  title,
  submitLabel,
  danger,
  wide,
  attempt,
  onSubmit,
  onClose,
  children,
}: Props): ReactNode {
  const t = useCommonStrings();
  // Mantine gives the focus back only for a dialog that stays drawn while closed.
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => () => opener?.focus(), [opener]);
  const [hasInput, setHasInput] = useState(false);
  return (
    <Modal
      opened
      title={title}
      size={wide ? 'xl' : 'md'}
      closeOnClickOutside={false}
      closeOnEscape={!hasInput}
      closeButtonProps={{ 'aria-label': t.close }}
      onClose={onClose}
      styles={{ title: { fontWeight: 600 } }}
    >
      <form
        noValidate
        onChange={() => setHasInput(true)}
        onSubmit={(event) => {
          event.preventDefault();
          onSubmit();
        }}
      >
        <Stack>
          {children}
          <FailureAlert failure={attempt.failure} />
          <Group justify="flex-end" gap="xs">
            <Button variant="subtle" onClick={onClose}>
              {t.back}
            </Button>
            <Button type="submit" color={danger ? 'red' : undefined} loading={attempt.isPending}>
              {submitLabel ?? t.save}
            </Button>
          </Group>
        </Stack>
      </form>
    </Modal>
  );
}
