import type { RecallNotice } from '@iol/contract';
import {
  countRecalled,
  describeRecall,
  describeTally,
  formatInstant,
  hasUnitsToPull,
  permissions,
  recallWords,
  unitWords,
} from '@iol/domain';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { useClient, useIsAllowed, useRead } from '../../api';
import { useLanguage, useStrings, useWords } from '../../i18n';
import {
  Card,
  ConfirmWrite,
  Detail,
  Loaded,
  Notice,
  Screen,
  Segmented,
  SheetButton,
  Text,
  type ScreenProps,
} from '../../ui';
import { RecalledSurgeries, RecalledUnits } from './recalled-lists';
import { strings } from './strings';

function Standing({ notice: { liftedAt, tally } }: { notice: RecallNotice }): ReactNode {
  const t = useStrings(strings);
  const { timeZone } = useClient();
  if (liftedAt) return <Notice tone="neutral" message={t.lifted(formatInstant(liftedAt, timeZone))} />;
  if (hasUnitsToPull(tally)) return <Notice tone="red" message={t.doNotUse} />;
  return tally.pending_return ? <Notice message={t.requested} /> : null;
}

function ReturnThese({ notice: { id, tally } }: { notice: RecallNotice }): ReactNode {
  const t = useStrings(strings);
  const label = t.returnThese(useStrings(unitWords).units(countRecalled(tally, 'onShelf')));
  return (
    <SheetButton icon={Undo2} label={label}>
      {(close) => (
        <ConfirmWrite
          name="returnRecalledUnits"
          input={{ id }}
          title={label}
          message={tally.reserved ? `${t.consequence} ${t.heldConsequence}` : t.consequence}
          confirmLabel={t.confirm}
          onClose={close}
        />
      )}
    </SheetButton>
  );
}

export function RecallScreen({ id }: ScreenProps<'Recall'>): ReactNode {
  const language = useLanguage();
  const words = recallWords[language];
  const read = useRead('getRecallNotice', { id });
  const seesPatients = useIsAllowed(permissions.recalledSurgeries);
  const [tab, setTab] = useState('units');
  const tabs = [
    { value: 'units', label: unitWords[language].qty },
    { value: 'surgeries', label: useWords().module.surgeries },
  ];
  const { data } = read;
  const canReturn = data && !data.liftedAt && countRecalled(data.tally, 'onShelf') > 0;
  return (
    <Screen
      overline={useClient().clientName}
      title={data ? words.named(data.reference) : words.title}
      read={read}
      footer={canReturn && <ReturnThese notice={data} />}
    >
      <Loaded read={read}>
        {(notice) => (
          <>
            <Standing notice={notice} />
            <Card gap="s">
              <Text variant="strong">{describeRecall(notice, language)}</Text>
              <Text variant="caption">{describeTally(notice.tally, language).join(' · ')}</Text>
              <Detail label={words.instruction} value={notice.instruction} />
            </Card>
            {seesPatients && <Segmented label={strings[language].show} options={tabs} value={tab} onChange={setTab} />}
            {tab === 'units' ? <RecalledUnits id={id} /> : <RecalledSurgeries id={id} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
