import PackageCheck from 'lucide-react-native/icons/package-check';
import type { ReactNode } from 'react';
import { useWrite } from '../../api';
import { useStrings } from '../../i18n';
import { AttemptButton } from '../../ui';
import { strings } from './strings';

export function ReceiveOnTheSpot({ unitId, onReceived }: { unitId: string; onReceived(): void }): ReactNode {
  const t = useStrings(strings);
  const write = useWrite('receiveUnit');
  const receive = async (): Promise<unknown> => (await write.run({ id: unitId })).ok && onReceived();
  return <AttemptButton look="secondary" icon={PackageCheck} label={t.onTheSpot} attempt={write} onPress={receive} />;
}
