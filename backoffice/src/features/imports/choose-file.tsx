import { importColumnsOf, importHeadings, MAX_IMPORT_BYTES, type ImportKind } from '@iol/domain';
import { Button, FileButton, Group, Paper, Stack, Text } from '@mantine/core';
import { FileUp } from 'lucide-react';
import { useRef, type ReactNode } from 'react';
import { useLanguage, useStrings } from '../../i18n';
import { DownloadButton } from '../../ui';
import { strings } from './strings';

interface Props {
  kind: ImportKind;
  disabled: boolean;
  onChoose(file: File): void;
}

export function ChooseFile({ kind, disabled, onChoose }: Props): ReactNode {
  const t = useStrings(strings);
  const language = useLanguage();
  const forgetChoice = useRef<() => void>(null);

  async function take(file: File | null): Promise<void> {
    // A copy, so that what is imported is what was previewed, even if the file is saved again in between.
    if (file) onChoose(new File([await file.slice(0, MAX_IMPORT_BYTES + 1).arrayBuffer()], file.name));
    forgetChoice.current?.();
  }

  const headings = (required: boolean): string =>
    importColumnsOf(kind)
      .filter(({ isRequired }) => isRequired === required)
      .map(({ column }) => importHeadings[column][language])
      .join(', ');

  return (
    <Paper withBorder p="md">
      <Stack gap="sm">
        <Text>{t.about[kind]}</Text>
        <Text size="sm" c="dimmed">
          <b>{t.required}:</b> {headings(true)}. <b>{t.optional}:</b> {headings(false)}.
        </Text>
        <Group gap="xs">
          <FileButton
            accept={`.csv,.tsv,.txt,.xlsx${kind === 'invoices' ? ',.xml,.xsig' : ''}`}
            resetRef={forgetChoice}
            onChange={take}
          >
            {(props) => (
              <Button {...props} disabled={disabled} leftSection={<FileUp />}>
                {t.choose}
              </Button>
            )}
          </FileButton>
          <Text size="sm" c="dimmed" mr="auto">
            {t.limits}
          </Text>
          <Group gap="xs">
            {(['xlsx', 'csv'] as const).map((format) => (
              <DownloadButton
                key={format}
                variant="default"
                label={t.template(format.toUpperCase())}
                route="getImportTemplate"
                input={{ kind, format }}
              />
            ))}
          </Group>
        </Group>
      </Stack>
    </Paper>
  );
}
