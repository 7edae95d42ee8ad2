import { unitWords, type ExpiryWindow } from '@iol/domain';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { useWrite } from '../../api';
import { useStrings } from '../../i18n';
import { Button, ConfirmDialog, Notice } from '../../ui';
import { viewStrings } from './view-strings';

interface Props {
  window: ExpiryWindow;
  units: number;
  returnable: number;
}

export function ReturnExpiring({ window, units, returnable }: Props): ReactNode {
  const t = { ...useStrings(unitWords), ...useStrings(viewStrings) };
  const write = useWrite('returnExpiring');
  // The number is kept from the tap, so that a list read again cannot change what the user is agreeing to.
  const [{ asked, sent }, setStep] = useState<{ asked?: number; sent?: number }>({});
  const holds = window === 'expired' ? t.holdsEnd : units > returnable && t.heldStay(units - returnable);

  function ask(): void {
    write.reset();
    setStep({ asked: returnable });
  }

  return (
    <>
      {sent !== undefined && <Notice tone="green" message={t.returned(t.units(sent))} />}
      {returnable > 0 && <Button icon={Undo2} label={t.returnThese(t.units(returnable))} onPress={ask} />}
      {asked !== undefined && (
        <ConfirmDialog
          title={t.returnThese(t.units(asked))}
          message={[t.returnFollows, holds].filter(Boolean).join('\n\n')}
          confirmLabel={t.confirmReturn}
          attempt={write}
          onConfirm={async () => (await write.run({ window, units: asked })).ok && setStep({ sent: asked })}
          onClose={() => setStep({})}
        />
      )}
    </>
  );
}
