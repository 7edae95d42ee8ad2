import { permissions } from '@iol/domain';
import type { ReactNode } from 'react';
import { useIsAllowed, useRead } from '../../api';
import { useStrings } from '../../i18n';
import { LoadedScreen, type ScreenProps } from '../../ui';
import { RequestLensForm } from './request-lens-form';
import { strings } from './strings';
import type { LensPurpose } from './use-lens-request';

/** With no surgery, the order is for the shelf. */
export function RequestLens(purpose: LensPurpose): ReactNode {
  const t = useStrings(strings);
  const mayOrder = useIsAllowed(permissions.surgeries);
  const catalogue = useRead('listCatalogue', {});
  const addresses = useRead('listAddresses', mayOrder ? {} : null);

  const shipping = addresses.data?.items.filter(({ kind }) => kind === 'shipping');

  return (
    <LoadedScreen title={t.requestLens} read={mayOrder && !shipping ? { ...addresses, data: undefined } : catalogue}>
      {(loaded) => <RequestLensForm {...purpose} catalogue={loaded} addresses={shipping} />}
    </LoadedScreen>
  );
}

export function OrderForShelfScreen({ draftId }: ScreenProps<'OrderForShelf'>): ReactNode {
  return <RequestLens draftId={draftId} />;
}
