import type { ReactNode } from 'react';
import { useStrings } from '../../i18n';
import type { ScreenProps } from '../../ui';
import { RequestLens } from '../orders';
import { strings } from './strings';
import { WithSurgery } from './with-surgery';

export function RequestLensScreen({ surgeryId, ...purpose }: ScreenProps<'RequestLens'>): ReactNode {
  return (
    <WithSurgery id={surgeryId} title={useStrings(strings).requestLens}>
      {(surgery) => <RequestLens {...purpose} surgery={surgery} />}
    </WithSurgery>
  );
}
