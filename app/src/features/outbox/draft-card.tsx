import { describeProduct } from '@iol/domain';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { useStrings } from '../../i18n';
import {
  Badge,
  Card,
  FailureNotice,
  Fill,
  Notice,
  Row,
  Stack,
  SurgeryHeadingText,
  Text,
  usePatientText,
  type Icon,
  type Tone,
} from '../../ui';
import { DraftActions } from './draft-actions';
import { stateOf, waitsForSurgery, type Draft, type DraftState, type OrderDraft } from './drafts';
import { strings } from './strings';
import { useOutbox } from './use-outbox';

const looks: Record<DraftState, { tone: Tone; icon: Icon }> = {
  waiting: { tone: 'amber', icon: Clock },
  sent: { tone: 'green', icon: Check },
  refused: { tone: 'red', icon: CircleAlert },
};

export function DraftBadge({ draft }: { draft: Draft }): ReactNode {
  return <Badge {...looks[stateOf(draft)]} label={useStrings(strings).state[stateOf(draft)]} />;
}

function OrderText({ draft }: { draft: OrderDraft }): ReactNode {
  const t = useStrings(strings);
  const patientText = usePatientText();
  const { unsent } = useOutbox();
  const { qty, seen } = draft.input;
  return (
    <Stack gap="none">
      <Text variant="caption">{seen ? patientText(seen) : t.forShelf}</Text>
      <Text variant="heading">{`${qty} × ${describeProduct(draft.product)}`}</Text>
      {waitsForSurgery(draft, unsent) && <Text variant="caption">{t.waitsForSurgery}</Text>}
    </Stack>
  );
}

/** Two of the server's refusals are too general to act on, and have one likely cause in a draft. */
function RefusalNotice({ draft: { kind, failure } }: { draft: Draft }): ReactNode {
  const t = useStrings(strings);
  if (failure?.code === 'not_found') return <Notice tone="red" message={t.noLongerThere[kind]} />;
  if (failure?.code === 'idempotency_key_reused') return <Notice tone="red" message={t.alreadyArrived} />;
  return <FailureNotice failure={failure} />;
}

export function DraftCard({
  draft,
  onDiscard,
  children,
}: PropsWithChildren<ComponentProps<typeof DraftActions>>): ReactNode {
  const t = useStrings(strings);
  return (
    <Card gap="s">
      <Row>
        <Fill>
          <Text variant="label">{t.kind[draft.kind]}</Text>
        </Fill>
        <DraftBadge draft={draft} />
      </Row>
      {draft.kind === 'surgery' ? (
        <SurgeryHeadingText surgery={{ ...draft.input, id: draft.id }} />
      ) : (
        <OrderText draft={draft} />
      )}
      {children}
      <RefusalNotice draft={draft} />
      {!draft.sentAt && <DraftActions draft={draft} onDiscard={onDiscard} />}
    </Card>
  );
}
