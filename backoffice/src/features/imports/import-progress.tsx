import { Progress, Stack, Text } from '@mantine/core';
import { useInterval } from '@mantine/hooks';
import { useState, type ReactNode } from 'react';
import { useRead } from '../../api';
import { useStrings } from '../../i18n';
import { strings } from './strings';

const POLL_MS = 400;

export function ImportProgress({ run, isConfirmed }: { run: string; isConfirmed: boolean }): ReactNode {
  const t = useStrings(strings);
  const { data, isFetching, refresh } = useRead('getImportProgress', { run });
  useInterval(() => isFetching || refresh(), POLL_MS, { autoInvoke: true });

  // The server forgets an import just before its answer arrives.
  const [progress, setProgress] = useState(data?.progress);
  if (data?.progress && data.progress !== progress) setProgress(data.progress);

  const { stage = 'sending', percent } = progress ?? {};
  const label = t.stage[stage === 'storing' && !isConfirmed ? 'checking' : stage];
  return (
    <Stack gap="xs">
      <Text>{percent ? `${label}: ${percent} %` : `${label}…`}</Text>
      <Progress
        aria-label={label}
        size="lg"
        value={percent || 100}
        animated={!percent}
        color={percent ? undefined : 'gray.4'}
      />
    </Stack>
  );
}
