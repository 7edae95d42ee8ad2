import type { Surgery } from '@iol/contract';
import { describeProduct, primaryOf, timeIn, type Readiness } from '@iol/domain';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useClient } from '../../api';
import { useStrings, useWords } from '../../i18n';
import { Badge, Card, Fill, Row, Text, type Icon, type Tone } from '../../ui';
import { DraftBadge, draftedPrimary, ordersFor, useOutbox } from '../outbox';
import { strings } from './strings';

const readinessLooks: Record<Readiness, { tone: Tone; icon: Icon }> = {
  ready: { tone: 'green', icon: Check },
  on_its_way: { tone: 'amber', icon: Truck },
  no_lens: { tone: 'red', icon: TriangleAlert },
};

/** A lens that was planned for another eye or patient is never shown as ready. */
export function ReadinessBadge({ readiness, isConfirmed }: { readiness: Readiness; isConfirmed: boolean }): ReactNode {
  const t = useStrings(strings);
  if (!isConfirmed && readiness !== 'no_lens') return <Badge tone="amber" icon={TriangleAlert} label={t.unconfirmed} />;
  return <Badge {...readinessLooks[readiness]} label={t.readiness[readiness]} />;
}

function StateBadge({ surgery }: { surgery: Surgery }): ReactNode {
  const t = useStrings(strings);
  const words = useWords();
  const { unsent } = useOutbox();
  const { id, status, readiness, planConfirmed, hasImplant } = surgery;
  const draft = unsent.find((each) => each.id === id) ?? ordersFor(id, unsent)[0];

  if (status !== 'scheduled')
    return <Badge label={status === 'done' && !hasImplant ? t.noImplant : words.surgeryStatus[status]} />;
  return draft ? <DraftBadge draft={draft} /> : <ReadinessBadge readiness={readiness} isConfirmed={planConfirmed} />;
}

export function SurgeryRow({ surgery, onPress }: { surgery: Surgery; onPress(): void }): ReactNode {
  const t = useStrings(strings);
  const words = useWords();
  const { unsent } = useOutbox();
  const primary = primaryOf(surgery.plan) ?? draftedPrimary(surgery.id, unsent);
  return (
    <Card onPress={onPress}>
      <Row wrap>
        <Text variant="strong">{timeIn(surgery.startsAt, useClient().timeZone)}</Text>
        <Fill minWidth={120}>
          <Text variant="strong">{`${surgery.patientRef} · ${words.eyeShort[surgery.eye]}`}</Text>
          <Text variant="caption">{primary ? describeProduct(primary.product) : t.noPlan}</Text>
        </Fill>
        <StateBadge surgery={surgery} />
      </Row>
    </Card>
  );
}
