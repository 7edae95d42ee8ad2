import { exportKindWords, permissions } from '@iol/domain';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useIsAllowed } from '../../api';
import { useStrings } from '../../i18n';
import { IconButton, useAppNavigation } from '../../ui';

export function DeliveryNotesButton(): ReactNode {
  const navigation = useAppNavigation();
  const label = useStrings(exportKindWords)['delivery-notes'];
  if (!useIsAllowed(permissions.implants)) return null;
  return <IconButton icon={FileText} label={label} onPress={() => navigation.navigate('DeliveryNotes')} />;
}
