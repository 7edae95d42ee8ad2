import { exportKindWords, permissions } from '@iol/domain';
import type { ReactNode } from 'react';
import { useIsAllowed } from '../../api';
import { useStrings } from '../../i18n';
import { Button, Fill, useAppNavigation } from '../../ui';

/** For a header, whose width it shares with the title. */
export function DeliveryNotesButton(): ReactNode {
  const navigation = useAppNavigation();
  const label = useStrings(exportKindWords)['delivery-notes'];
  if (!useIsAllowed(permissions.implants)) return null;
  return (
    <Fill>
      <Button look="plain" label={label} onPress={() => navigation.navigate('DeliveryNotes')} />
    </Fill>
  );
}
