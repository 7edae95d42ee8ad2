import type { Failure } from '@iol/contract';
import { translations } from '@iol/domain';
import { Button, Group, Modal, Stack, Text } from '@mantine/core';
import { useEffect, useState, type ReactNode, type SubmitEvent } from 'react';
import { flushSync } from 'react-dom';
import { useCommonStrings, useStrings } from '../i18n';
import { FailureAlert } from './loaded';

const strings = translations({
  es: { question: '¿Descartar lo que ha escrito?', keep: 'Seguir editando', discard: 'Descartar' },
  pt: { question: 'Descartar o que escreveu?', keep: 'Continuar a editar', discard: 'Descartar' },
});

interface Props {
  title: string;
  submitLabel?: string;
  danger?: boolean;
  wide?: boolean;
  attempt: { isPending: boolean; failure: Failure | undefined };
  onSubmit(): void;
  onClose(): void;
  children?: ReactNode;
}

const bringIntoView = (element: HTMLElement | null): void => void element?.scrollIntoView({ block: 'nearest' });

/** Open for as long as it is drawn. It waits for a write's answer, and asks before losing what was typed. */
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
  const [t, common] = [useStrings(strings), useCommonStrings()];
  // Mantine gives the focus back only for a dialog that stays drawn while closed.
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => () => opener?.focus(), [opener]);
  const [state, setState] = useState<'untouched' | 'edited' | 'leaving'>('untouched');

  function leave(): void {
    if (attempt.isPending) return;
    if (state === 'untouched') onClose();
    else setState('leaving');
  }

  function submit(event: SubmitEvent<HTMLFormElement>): void {
    event.preventDefault();
    flushSync(() => onSubmit());
    event.currentTarget.querySelector<HTMLElement>('[aria-invalid=true]')?.focus();
  }

  const question = (
    <Group key="question" role="alert" justify="flex-end" gap="xs">
      <Text fw={600} mr="auto">
        {t.question}
      </Text>
      <Group gap="xs">
        <Button autoFocus variant="light" onClick={() => setState('edited')}>
          {t.keep}
        </Button>
        <Button color="red" onClick={onClose}>
          {t.discard}
        </Button>
      </Group>
    </Group>
  );
  const buttons = (
    <Group justify="flex-end" gap="xs">
      <Button variant="subtle" onClick={leave}>
        {common.back}
      </Button>
      <Button type="submit" color={danger ? 'red' : undefined} loading={attempt.isPending}>
        {submitLabel ?? common.save}
      </Button>
    </Group>
  );
  return (
    <Modal
      opened
      title={title}
      size={wide ? 'xl' : 'md'}
      closeOnClickOutside={false}
      closeButtonProps={{ 'aria-label': common.close }}
      onClose={leave}
      styles={{ title: { fontWeight: 600 } }}
    >
      <form noValidate onChange={() => setState('edited')} onSubmit={submit}>
        <Stack>
          {children}
          {attempt.failure && (
            <div ref={bringIntoView}>
              <FailureAlert failure={attempt.failure} />
            </div>
          )}
          {state === 'leaving' ? question : buttons}
        </Stack>
      </form>
    </Modal>
  );
}
