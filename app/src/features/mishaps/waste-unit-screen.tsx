import type { Output } from '@iol/contract';
import { isOnShelf, type Unit } from '@iol/domain';
import { useState, type ReactNode } from 'react';
import { useAttempt, useCall, useRead } from '../../api';
import { useStrings, useWords } from '../../i18n';
import {
  CandidateList,
  Card,
  FailureNotice,
  Notice,
  Scanner,
  Screen,
  SurgeryHeadingText,
  useGoBack,
  type EnteredCode,
  type ScreenProps,
} from '../../ui';
import { strings } from './strings';
import { WasteSheet } from './waste-sheet';

export function WasteUnitScreen({ surgeryId }: ScreenProps<'WasteUnit'>): ReactNode {
  const t = useStrings(strings);
  const words = useWords();
  const call = useCall();
  const goBack = useGoBack();
  const surgery = useRead('getSurgery', { id: surgeryId });
  const [found, setFound] = useState<Output<'identifyScan'>>();
  const [unit, setUnit] = useState<Unit>();

  const identify = useAttempt(async ({ code }: EnteredCode) => {
    setFound(undefined);
    const answer = await call('identifyScan', { code });
    if (answer.item && isOnShelf(answer.item)) setUnit(answer.item);
    else setFound(answer);
  });

  const heading = surgery.data && (
    <Card>
      <SurgeryHeadingText surgery={surgery.data} />
    </Card>
  );
  const refusal = found?.item
    ? t.notOnShelf(words.unitStatus[found.item.status])
    : found?.reason && words.reason[found.reason];
  return (
    <Screen title={t.waste} read={surgery} pinned={heading}>
      <FailureNotice failure={identify.failure} />
      {found?.reason === 'ambiguous' ? (
        <CandidateList candidates={found.candidates} onPick={setUnit} />
      ) : (
        refusal && <Notice tone="red" message={refusal} />
      )}
      <Scanner prompt={t.wastePrompt} hidden={Boolean(unit)} onScan={(scan) => unit ?? identify.run(scan)} />
      {unit && <WasteSheet surgeryId={surgeryId} units={[unit]} onWasted={goBack} onClose={() => setUnit(undefined)} />}
    </Screen>
  );
}
