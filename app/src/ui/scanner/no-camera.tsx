import CameraOff from 'lucide-react-native/icons/camera-off';
import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactNode } from 'react';
import { useCommonStrings, useStrings } from '../../i18n';
import { usePorts } from '../../ports';
import { Button } from '../button';
import { Card } from '../card';
import { EmptyState } from '../loaded';
import { strings } from './strings';

export function NoCamera({
  isDenied,
  onRetry,
  onType,
}: {
  isDenied: boolean;
  onRetry(): void;
  onType(): void;
}): ReactNode {
  const t = useStrings(strings);
  const { tryAgain } = useCommonStrings();
  const { openSettings } = usePorts().scanner;
  const whyAndHow = openSettings ? t.whyCamera : `${t.whyCamera} ${t.allowInBrowser}`;
  return (
    <Card gap="s">
      <EmptyState
        icon={CameraOff}
        title={isDenied ? t.denied : t.unavailable}
        hint={isDenied ? whyAndHow : t.useKeyboard}
      />
      {isDenied && openSettings && <Button look="secondary" label={t.openSettings} onPress={openSettings} />}
      <Button look="secondary" icon={Keyboard} label={t.type} onPress={onType} />
      <Button look="plain" label={tryAgain} onPress={onRetry} />
    </Card>
  );
}
