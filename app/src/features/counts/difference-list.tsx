import { byDifferenceKind, type CountDifference, type CountDifferenceKind } from '@iol/domain';
import { useMemo, type ReactNode } from 'react';
import { useStrings } from '../../i18n';
import { Card, LongList, Stack, Subheading, Text } from '../../ui';
import { strings } from './strings';

interface Props<Difference> {
  differences: Difference[];
  /** Scrolls away with the list. */
  summary: ReactNode;
  hints?: Record<CountDifferenceKind, string>;
  children(difference: Difference): ReactNode;
}

export function DifferenceList<Difference extends CountDifference>({
  differences,
  summary,
  hints,
  children,
}: Props<Difference>): ReactNode {
  const t = useStrings(strings);
  const rows = useMemo(
    () => [
      null,
      ...byDifferenceKind(differences).flatMap((group) => [group, ...group.lines.map((line) => ({ line }))]),
    ],
    [differences],
  );
  return (
    <LongList items={rows} rowHeight={76}>
      {(row) => {
        if (!row) return summary;
        if ('line' in row) return <Card flush>{children(row.line)}</Card>;
        return (
          <Stack gap="hair">
            <Subheading>{`${t.kind[row.kind]} (${row.qty})`}</Subheading>
            {hints && <Text variant="caption">{hints[row.kind]}</Text>}
          </Stack>
        );
      }}
    </LongList>
  );
}
