import { useState, type ReactNode } from 'react';
import type { ScreenProps } from '../../ui';
import { ChooseSurgery } from './choose-surgery';
import { ScanSteps } from './scan-steps';

export function ScanImplantScreen(params: ScreenProps<'ScanImplant'>): ReactNode {
  // Null once the user has asked to change it, so that nothing is chosen for them again.
  const [surgeryId, setSurgeryId] = useState<string | null | undefined>(params.surgeryId);

  // The key drops every verdict and override when the surgery changes.
  return surgeryId ? (
    <ScanSteps key={surgeryId} surgeryId={surgeryId} onChangeSurgery={() => setSurgeryId(null)} />
  ) : (
    <ChooseSurgery mayPreselect={surgeryId === undefined} onChoose={setSurgeryId} />
  );
}
