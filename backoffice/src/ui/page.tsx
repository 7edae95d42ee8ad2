import { Box, Group, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useWords } from '../i18n';
import { DialogHost } from './dialog-host';

interface Props {
  title: string;
  description?: string;
  actions?: ReactNode;
  filters?: ReactNode;
  children: ReactNode;
}

const takeFocus = (title: HTMLElement | null): void => title?.focus();

export function Page({ title, description, actions, filters, children }: Props): ReactNode {
  useDocumentTitle(`${title} · ${useWords().appName}`);
  return (
    <DialogHost>
      <Stack maw={1400}>
        <Group justify="space-between" align="flex-start" className="fills-narrow-screen">
          <Box flex="1 1 20rem" style={{ overflowWrap: 'anywhere' }}>
            <Title ref={takeFocus} tabIndex={-1} order={1} size="h2">
              {title}
            </Title>
            {description && <Text c="dimmed">{description}</Text>}
          </Box>
          {actions && (
            <Group gap="xs" className="fills-narrow-screen">
              {actions}
            </Group>
          )}
        </Group>
        {filters && (
          <Group gap="xs" className="fills-narrow-screen">
            {filters}
          </Group>
        )}
        {children}
      </Stack>
    </DialogHost>
  );
}
