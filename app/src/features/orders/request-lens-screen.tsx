import { permissions } from '@iol/domain';
import type { ReactNode } from 'react';
import { useIsAllowed, useRead, type Read } from '../../api';
import { useStrings } from '../../i18n';
import { Loaded, Screen, type ScreenProps } from '../../ui';
import { RequestLensForm } from './request-lens-form';
import { strings } from './strings';

export function RequestLensScreen({ surgeryId }: ScreenProps<'RequestLens'>): ReactNode {
  const t = useStrings(strings);
  const mayOrder = useIsAllowed(permissions.surgeries);
  const surgery = useRead('getSurgery', { id: surgeryId });
  const catalogue = useRead('listCatalogue', {});
  const addresses = useRead('listAddresses', mayOrder ? {} : null);

  if (surgery.data && catalogue.data && (addresses.data || !mayOrder)) {
    const shipping = addresses.data?.items.filter(({ kind }) => kind === 'shipping');
    return <RequestLensForm surgery={surgery.data} catalogue={catalogue.data.items} addresses={shipping} />;
  }
  const awaited: Read<unknown> = [surgery, catalogue].find(({ data }) => !data) ?? addresses;
  return (
    <Screen title={t.requestLens}>
      <Loaded read={awaited}>{() => null}</Loaded>
    </Screen>
  );
}
