import type { ImplantUsage } from '@iol/contract';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Ban from 'lucide-react-native/icons/ban';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Replace from 'lucide-react-native/icons/replace';
import { useState, type ReactNode } from 'react';
import { useStrings } from '../../i18n';
import { ListCard, ListRow, Sheet, useAppNavigation } from '../../ui';
import { useScanAnother } from './another-lens';
import { ExplantSheet } from './explant-sheet';
import { strings } from './strings';
import { useLensText } from './usage-card';
import { VoidSheet } from './void-sheet';

interface Props {
  /** The one on screen, which may be later than the implant's own. */
  surgeryId: string;
  implant: ImplantUsage;
  onClose(): void;
}

export function Corrections({ surgeryId, implant, onClose }: Props): ReactNode {
  const t = useStrings(strings);
  const navigation = useAppNavigation();
  const scanAnother = useScanAnother(surgeryId, onClose);
  const { title } = useLensText()(implant);
  const [asking, setAsking] = useState<'void' | 'explant'>();
  const isOwn = implant.surgeryId === surgeryId;

  function move(): void {
    onClose();
    navigation.navigate('MoveImplant', { surgeryId, id: implant.id });
  }

  if (asking === 'void') return <VoidSheet implant={implant} onClose={onClose} />;
  if (asking === 'explant') return <ExplantSheet implant={implant} atSurgeryId={surgeryId} onClose={onClose} />;
  return (
    <Sheet title={title} onClose={onClose}>
      <ListCard>
        {isOwn && <ListRow icon={ArrowLeftRight} title={t.move} subtitle={t.moveHint} onPress={move} />}
        {isOwn && <ListRow icon={Ban} title={t.void} subtitle={t.voidHint} onPress={() => setAsking('void')} />}
        <ListRow icon={Replace} title={t.replace} subtitle={t.replaceHint} onPress={() => scanAnother(implant.id)} />
        <ListRow icon={EyeOff} title={t.explant} subtitle={t.explantHint} onPress={() => setAsking('explant')} />
      </ListCard>
    </Sheet>
  );
}
