import type { Surgery } from '@iol/contract';
import { permissions } from '@iol/domain';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useIsAllowed } from '../../api';
import { useStrings, useWords } from '../../i18n';
import {
  Card,
  Detail,
  EmptyState,
  IconButton,
  Loaded,
  Screen,
  SurgeryHeadingText,
  useAppNavigation,
  useGoBack,
  type ScreenProps,
} from '../../ui';
import { SurgeryUsages } from '../mishaps';
import { DraftCard, ordersFor, useOutbox, type Draft } from '../outbox';
import { EndSurgery } from './end-surgery';
import { PlannedLensCard } from './planned-lens-card';
import { strings } from './strings';
import { OtherStep, SurgeryFooter } from './surgery-footer';
import { useSurgery } from './use-surgeries';

function SurgeryCard({ surgery, draft }: { surgery: Surgery; draft: Draft | undefined }): ReactNode {
  const goBack = useGoBack();
  const details = (
    <>
      <Detail label={useWords().role.surgeon} value={surgery.surgeonName} />
      <Detail label={useStrings(strings).notes} value={surgery.notes} />
    </>
  );
  return draft ? (
    <DraftCard draft={draft} onDiscard={goBack}>
      {details}
    </DraftCard>
  ) : (
    <Card>
      <SurgeryHeadingText surgery={surgery} />
      {details}
    </Card>
  );
}

export function SurgeryScreen({ id }: ScreenProps<'Surgery'>): ReactNode {
  const t = useStrings(strings);
  const words = useWords();
  const navigation = useAppNavigation();
  const read = useSurgery(id);
  const { unsent } = useOutbox();
  const draft = unsent.find((each) => each.id === id);
  const draftOrders = ordersFor(id, unsent);
  const isOpen = read.data?.status === 'scheduled';
  const usages = useIsAllowed(permissions.implants) && read.data && !draft && <SurgeryUsages surgery={read.data} />;

  const actions = isOpen && !draft && (
    <IconButton icon={Pencil} label={t.editSurgery} onPress={() => navigation.navigate('EditSurgery', { id })} />
  );
  return (
    <Screen
      title={read.data && !draft ? `${t.surgery} ${words.surgeryStatus[read.data.status].toLowerCase()}` : t.surgery}
      lesserActions={read.data && isOpen && <OtherStep surgery={read.data} />}
      read={read}
      actions={actions}
      footer={read.data && <SurgeryFooter surgery={read.data} />}
    >
      <Loaded read={read}>
        {(surgery) => (
          <>
            <SurgeryCard surgery={surgery} draft={draft} />
            {!isOpen && usages}
            {surgery.plan.map((line) => (
              <PlannedLensCard key={line.id} surgery={surgery} line={line} />
            ))}
            {draftOrders.map((order) => (
              <DraftCard key={order.id} draft={order} />
            ))}
            {isOpen && surgery.plan.length + draftOrders.length === 0 && (
              <EmptyState icon={Eye} title={t.noPlan} hint={t.noPlanHint} />
            )}
            {isOpen && usages}
            {isOpen && !draft && <EndSurgery surgery={surgery} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
