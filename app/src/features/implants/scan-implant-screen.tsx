import { surgeryHeadingShape, type Surgery } from '@iol/contract';
import { useCallback, useState, type ReactNode } from 'react';
import type { ScreenProps } from '../../ui';
import { ChooseSurgery } from './choose-surgery';
import type { KeptScan } from './scan-flow';
import { ScanSteps } from './scan-steps';
import { useKeptScans } from './use-kept-flow';

export function ScanImplantScreen(params: ScreenProps<'ScanImplant'>): ReactNode {
  const { keep } = useKeptScans();
  // Null once the user has asked to change it, so that nothing is chosen for them again.
  const [chosen, setChosen] = useState<typeof params | null>(params);
  const [misplaced, setMisplaced] = useState<KeptScan>();
  const choose = useCallback(({ id }: Surgery) => setChosen({ surgeryId: id }), []);

  function reassign({ id, lens, injector }: KeptScan, to: Surgery): Promise<void> {
    const place = { surgery: surgeryHeadingShape.parse(to), addition: undefined };
    const stored = keep({ id, lens: { ...lens, ...place }, injector: injector && { ...injector, ...place } });
    setChosen({ surgeryId: to.id, scanId: id });
    setMisplaced(undefined);
    return stored;
  }

  if (misplaced) return <ChooseSurgery mayPreselect={false} onChoose={(to) => reassign(misplaced, to)} />;

  // The key drops every verdict and override when the surgery changes.
  return chosen?.surgeryId ? (
    <ScanSteps
      key={chosen.surgeryId}
      surgeryId={chosen.surgeryId}
      scanId={chosen.scanId}
      addition={chosen.lens && { anotherLens: true, replacesImplantId: chosen.replaces }}
      onChangeSurgery={() => setChosen(null)}
      onMisplaced={setMisplaced}
    />
  ) : (
    <ChooseSurgery mayPreselect={chosen !== null} onChoose={choose} />
  );
}
