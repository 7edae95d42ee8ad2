import type { Unit } from '@iol/domain';
import { useState, type ReactNode } from 'react';
import { useAttempt, useCall } from '../../api';
import { useCommonStrings, useStrings, useWords } from '../../i18n';
import { Button, CandidateList, ListCard, ListRow, Scanner, type EnteredCode } from '../../ui';
import { mishapStrings } from './mishap-strings';
import type { ScanInput } from './scan-flow';
import { strings } from './strings';
import { useGlimpseText } from './use-glimpse-text';

interface Props {
  value: ScanInput | undefined;
  onChange(scan: ScanInput | undefined): void;
}

/** A refused lens never reaches the injector's step, and its injector has to be traced too. */
export function ReportedInjector({ value, onChange }: Props): ReactNode {
  const t = { ...useCommonStrings(), ...useStrings(mishapStrings) };
  const { promptInjector } = useStrings(strings);
  const { productKind } = useWords();
  const glimpseText = useGlimpseText();
  const call = useCall();
  const [isScanning, setScanning] = useState(false);
  const [found, setFound] = useState<{ item: Unit | null; candidates: Unit[] }>();

  // The report takes the code whether or not it names a unit.
  const identify = useAttempt(async ({ code }: EnteredCode) => {
    setScanning(false);
    setFound(undefined);
    onChange({ code });
    setFound(await call('identifyScan', { code }));
  });

  if (isScanning) return <Scanner prompt={promptInjector} onScan={identify.run} />;
  if (!value) return <Button look="secondary" label={t.addInjector} onPress={() => setScanning(true)} />;

  const pick = (item: Unit): void => {
    setFound({ item, candidates: [] });
    onChange({ ...value, pickedItemId: item.id });
  };
  const { title = productKind.injector, label } = glimpseText({ text: value.code, ...found?.item });
  return (
    <>
      <ListCard>
        <ListRow
          title={title}
          subtitle={label}
          trailing={<Button look="plain" label={t.discard} onPress={() => onChange(undefined)} />}
        />
      </ListCard>
      {found?.candidates[0] && <CandidateList candidates={found.candidates} onPick={pick} />}
    </>
  );
}
