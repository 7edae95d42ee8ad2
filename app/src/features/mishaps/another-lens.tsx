import type { ImplantUsage } from '@iol/contract';
import Plus from 'lucide-react-native/icons/plus';
import Replace from 'lucide-react-native/icons/replace';
import { useState, type ReactNode } from 'react';
import { useStrings } from '../../i18n';
import { Button, ListCard, ListRow, Sheet, useAppNavigation } from '../../ui';
import { strings } from './strings';
import { useLensText } from './usage-card';

export function useScanAnother(surgeryId: string, closeSheet: () => void): (replaces?: string) => void {
  const navigation = useAppNavigation();
  return (replaces) => {
    closeSheet();
    navigation.navigate('ScanImplant', { surgeryId, lens: 'another', ...(replaces && { replaces }) });
  };
}

export function AnotherLens({ surgeryId, implants }: { surgeryId: string; implants: ImplantUsage[] }): ReactNode {
  const t = useStrings(strings);
  const lensText = useLensText();
  const [isAsking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  const scan = useScanAnother(surgeryId, close);
  const inTheEye = implants.filter(({ status }) => status === 'live');
  return (
    <>
      <Button look="secondary" icon={Plus} label={t.another} onPress={() => setAsking(true)} />
      {isAsking && (
        <Sheet title={t.another} onClose={close}>
          <ListCard>
            <ListRow icon={Plus} title={t.inAddition} subtitle={t.inAdditionHint} onPress={() => scan()} />
            {inTheEye.map((implant) => (
              <ListRow
                key={implant.id}
                icon={Replace}
                title={t.inPlaceOf(lensText(implant).title)}
                subtitle={`${lensText(implant).label}\n${t.inPlaceOfHint}`.trim()}
                onPress={() => scan(implant.id)}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
