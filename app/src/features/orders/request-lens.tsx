import { permissions } from '@iol/domain';
import type { ReactNode } from 'react';
import { useIsAllowed, useRead, type Read } from '../../api';
import { useStrings } from '../../i18n';
import { Loaded, Screen, type ScreenProps } from '../../ui';
import { RequestLensForm } from './request-lens-form';
import { strings } from './strings';
import type { LensPurpose } from './use-lens-request';

/** With no surgery, the order is for the shelf. */
export function RequestLens(purpose: LensPurpose): ReactNode {
  const t = useStrings(strings);
  const mayOrder = useIsAllowed(permissions.surgeries);
  const catalogue = useRead('listCatalogue', {});
  const addresses = useRead('listAddresses', mayOrder ? {} : null);

  if (catalogue.data && (addresses.data || !mayOrder)) {
    const shipping = addresses.data?.items.filter(({ kind }) => kind === 'shipping');
    return <RequestLensForm {...purpose} catalogue={catalogue.data} addresses={shipping} />;
  }
  const awaited: Read<unknown> = catalogue.data ? addresses : catalogue;
  return (
    <Screen title={t.requestLens}>
      <Loaded read={awaited}>{() => null}</Loaded>
    </Screen>
  );
}

export function OrderForShelfScreen({ draftId }: ScreenProps<'OrderForShelf'>): ReactNode {
  return <RequestLens draftId={draftId} />;
}
