import type { ReactNode } from 'react';
import { useCommonStrings } from '../../i18n';
import { Card } from '../card';
import { Row } from '../layout';
import { Text } from '../text';
import { useIsCramped } from '../use-room';

/** How many of the expected boxes have been scanned, with badges. */
export function ScanProgress({ count, of, children }: { count: number; of: number; children: ReactNode }): ReactNode {
  return (
    <Card gap="xs">
      <Text variant={useIsCramped() ? 'title' : 'power'} aria-live="polite">
        {useCommonStrings().outOf(count, of)}
      </Text>
      {children ? (
        <Row wrap gap="s">
          {children}
        </Row>
      ) : null}
    </Card>
  );
}
