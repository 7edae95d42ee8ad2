import type { Surgery } from '@iol/contract';
import { describeProduct, primaryOf, timeIn, type Readiness } from '@iol/domain';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useClient } from '../../api';
import { useStrings, useWords } from '../../i18n';
import { Badge, Card, Fill, Row, Text, type Icon, type Tone } from '../../ui';
import { strings } from './strings';

const readinessLooks: Record<Readiness, { tone: Tone; icon: Icon }> = {
  ready: { tone: 'green', icon: Check },
  on_its_way: { tone: 'amber', icon: Truck },
  no_lens: { tone: 'red', icon: TriangleAlert },
};

export function ReadinessBadge({ readiness }: { readiness: Readiness }): ReactNode {
  return <Badge {...readinessLooks[readiness]} label={useStrings(strings).readiness[readiness]} />;
}

export function SurgeryRow({ surgery, onPress }: { surgery: Surgery; onPress(): void }): ReactNode {
  const t = useStrings(strings);
  const words = useWords();
  const primary = primaryOf(surgery.plan);
  return (
    <Card onPress={onPress}>
      <Row wrap>
        <Text variant="strong">{timeIn(surgery.startsAt, useClient().timeZone)}</Text>
        <Fill minWidth={120}>
          <Text variant="strong">{`${surgery.patientRef} · ${words.eyeShort[surgery.eye]}`}</Text>
          <Text variant="caption">{primary ? describeProduct(primary.product) : t.noPlan}</Text>
        </Fill>
        {surgery.status === 'scheduled' ? (
          <ReadinessBadge readiness={surgery.readiness} />
        ) : (
          <Badge label={words.surgeryStatus[surgery.status]} />
        )}
      </Row>
    </Card>
  );
}
