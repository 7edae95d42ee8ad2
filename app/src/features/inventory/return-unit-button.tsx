import { isOnShelf, permissions, type Unit } from '@iol/domain';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useIsAllowed } from '../../api';
import { useStrings } from '../../i18n';
import { Button } from '../../ui';
import { strings } from './strings';

export function ReturnUnitButton({ unit, onPress }: { unit: Unit; onPress(): void }): ReactNode {
  const t = useStrings(strings);
  const mayReturn = useIsAllowed(permissions.returns) && isOnShelf(unit);
  return mayReturn && <Button look="secondary" icon={Undo2} label={t.returnUnit} onPress={onPress} />;
}
