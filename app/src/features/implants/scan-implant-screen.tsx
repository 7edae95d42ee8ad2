import { useCallback, useState, type ReactNode } from 'react';
import type { ScreenProps } from '../../ui';
import { ChooseSurgery } from './choose-surgery';
import { ScanSteps } from './scan-steps';

export function ScanImplantScreen(params: ScreenProps<'ScanImplant'>): ReactNode {
  // Null once the user has asked to change it, so that nothing is chosen for them again.
  const [chosen, setChosen] = useState<typeof params | null>(params);
  const choose = useCallback((surgeryId: string) => setChosen({ surgeryId }), []);

  // The key drops every verdict and override when the surgery changes.
  return chosen?.surgeryId ? (
    <ScanSteps
      key={chosen.surgeryId}
      surgeryId={chosen.surgeryId}
      scanId={chosen.scanId}
      addition={chosen.lens && { anotherLens: true, replacesImplantId: chosen.replaces }}
      onChangeSurgery={() => setChosen(null)}
    />
  ) : (
    <ChooseSurgery mayPreselect={chosen !== null} onChoose={choose} />
  );
}
