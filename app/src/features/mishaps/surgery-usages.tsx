import type { ImplantUsage, Surgery } from '@iol/contract';
import PackageOpen from 'lucide-react-native/icons/package-open';
import type { ReactNode } from 'react';
import { useIsOnline, useRead } from '../../api';
import { useStrings } from '../../i18n';
import { Button, Loaded, Subheading, useAppNavigation } from '../../ui';
import { AnotherLens } from './another-lens';
import { ImplantCard } from './implant-card';
import { strings } from './strings';
import { WasteCard } from './waste-card';

/** What a surgery used, each with its corrections. */
export function SurgeryUsages({ surgery }: { surgery: Surgery }): ReactNode {
  const t = useStrings(strings);
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { id, status } = surgery;
  const read = useRead('listUsages', { id });

  // Most open surgeries have used nothing yet, so their plan does not wait behind this.
  if (status === 'scheduled' && !read.data && !(isOnline && read.failure)) return null;
  return (
    <Loaded read={read}>
      {({ implants, wastes }) => {
        const own = implants.filter(({ surgeryId }) => surgeryId === id);
        const earlier = implants.filter(({ surgeryId }) => surgeryId !== id);
        const cardOf = (implant: ImplantUsage): ReactNode => (
          <ImplantCard key={implant.id} surgery={surgery} implant={implant} among={implants} />
        );
        return (
          <>
            {own.length + wastes.length > 0 && <Subheading>{t.usages}</Subheading>}
            {own.map(cardOf)}
            {wastes.map((waste) => (
              <WasteCard key={waste.id} waste={waste} />
            ))}
            {earlier.length > 0 && <Subheading>{t.earlier}</Subheading>}
            {earlier.map(cardOf)}
            {status === 'done' && surgery.hasImplant && <AnotherLens surgeryId={id} implants={implants} />}
            <Button
              look="plain"
              icon={PackageOpen}
              label={t.waste}
              onPress={() => navigation.navigate('WasteUnit', { surgeryId: id })}
            />
          </>
        );
      }}
    </Loaded>
  );
}
