import type { Output } from '@iol/contract';
import { formatDecimal } from '@iol/domain';
import { Alert, Button, Group, Text } from '@mantine/core';
import { CircleCheck, Eye, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { useLanguage, useStrings } from '../../i18n';
import { strings } from './strings';

interface Props {
  answer: Output<'importFile'>;
  isConfirmed: boolean;
  onConfirm(): void;
}

export function ImportSummary({ answer, isConfirmed, onConfirm }: Props): ReactNode {
  const t = useStrings(strings);
  const language = useLanguage();
  const hasChanges = answer.created + answer.updated > 0;
  return (
    <>
      {isConfirmed ? (
        <Alert color="green" icon={<CircleCheck />} title={t.done} />
      ) : (
        <Alert icon={<Eye />} title={hasChanges ? t.preview : t.nothingToDo} />
      )}
      {answer.ignoredColumns && (
        <Alert color="yellow" icon={<TriangleAlert />}>
          {t.ignored}: {answer.ignoredColumns.join(', ')}
        </Alert>
      )}
      <Group gap="0.5rem 3rem">
        {(['created', 'updated', 'unchanged'] as const).map((change) => (
          <Text key={change}>
            {t.counts[change]}:{' '}
            <Text span size="xl" fw={700}>
              {formatDecimal(String(answer[change]), language)}
            </Text>
          </Text>
        ))}
        {!isConfirmed && hasChanges && (
          <Button ml="auto" onClick={onConfirm}>
            {t.confirm}
          </Button>
        )}
      </Group>
    </>
  );
}
