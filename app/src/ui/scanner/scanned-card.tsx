import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n';
import { IconButton } from '../button';
import { Card } from '../card';
import { Fill, Row } from '../layout';
import { Text } from '../text';
import { collectorStrings } from './collector-strings';

interface Props {
  title: string;
  label: string;
  onRemove(): void;
  children: ReactNode;
}

/** A box that has been scanned and not yet sent, over whatever is asked about it. */
export function ScannedCard({ title, label, onRemove, children }: Props): ReactNode {
  return (
    <Card gap="s">
      <Row gap="xs">
        <Fill>
          <Text variant="strong">{title}</Text>
          <Text variant="caption">{label}</Text>
        </Fill>
        <IconButton icon={Trash} label={useStrings(collectorStrings).remove(label)} onPress={onRemove} />
      </Row>
      {children}
    </Card>
  );
}
