import type { ReactNode } from 'react';
import { useStrings } from '../../i18n';
import { LoadedScreen, type ScreenProps } from '../../ui';
import { RequestLens } from '../orders';
import { strings } from './strings';
import { useSurgery } from './use-surgeries';

export function RequestLensScreen({ surgeryId, ...purpose }: ScreenProps<'RequestLens'>): ReactNode {
  return (
    <LoadedScreen read={useSurgery(surgeryId)} title={useStrings(strings).requestLens}>
      {(surgery) => <RequestLens {...purpose} surgery={surgery} />}
    </LoadedScreen>
  );
}
