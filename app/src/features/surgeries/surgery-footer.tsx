import type { Surgery } from '@iol/contract';
import { canReopen, needsConfirming, permissions } from '@iol/domain';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useIsAllowed, useWrite } from '../../api';
import { sentences, useStrings } from '../../i18n';
import { AttemptButton, Button, Notice, useAppNavigation, usePatientText } from '../../ui';
import { changeStrings } from './change-strings';
import { strings } from './strings';

type Step = 'confirm' | 'scan' | 'request';

/** An open surgery's next step, and the other that it offers. */
function useSteps(surgery: Surgery): [next: Step, other?: Step] {
  const mayScan = useIsAllowed(permissions.implants);
  if (needsConfirming(surgery)) return ['confirm', 'request'];
  if (!mayScan) return ['request'];
  return surgery.plan.length > 0 ? ['scan', 'request'] : ['request', 'scan'];
}

function StepButton({ surgery, step, look }: { surgery: Surgery; step: Step; look?: 'secondary' }): ReactNode {
  const t = useStrings(strings);
  const says = useStrings(changeStrings);
  const patientText = usePatientText();
  const navigation = useAppNavigation();
  const confirm = useWrite('confirmPlan');
  const { id, version } = surgery;

  if (step === 'request')
    return (
      <Button look={look} label={t.requestLens} onPress={() => navigation.navigate('RequestLens', { surgeryId: id })} />
    );
  if (step === 'scan')
    return (
      <Button
        look={look}
        icon={ScanLine}
        label={t.scanLens}
        onPress={() => navigation.navigate('ScanImplant', { surgeryId: id })}
      />
    );
  return (
    <>
      <Notice tone="amber" message={says.confirmQuestion(patientText(surgery))} />
      <AttemptButton label={says.confirmPlan} attempt={confirm} onPress={() => confirm.run({ id, version })} />
    </>
  );
}

export function OtherStep({ surgery }: { surgery: Surgery }): ReactNode {
  const [, other] = useSteps(surgery);
  return other && <StepButton surgery={surgery} step={other} look="secondary" />;
}

/** The next step, which depends on where the surgery stands. */
export function SurgeryFooter({ surgery }: { surgery: Surgery }): ReactNode {
  const says = useStrings(changeStrings);
  const reopen = useWrite('reopenSurgery');
  const [next] = useSteps(surgery);
  const { id, version, status, plan } = surgery;

  if (status === 'scheduled') return <StepButton surgery={surgery} step={next} />;
  if (!canReopen(surgery)) return null;
  return (
    <>
      <Notice tone="neutral" message={sentences([says.ended[status], plan.length > 0 && says.reopenHint])} />
      <AttemptButton
        look="secondary"
        label={says.reopen}
        attempt={reopen}
        onPress={() => reopen.run({ id, version })}
      />
    </>
  );
}
