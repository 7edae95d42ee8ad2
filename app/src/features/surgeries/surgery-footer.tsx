import type { Surgery } from '@iol/contract';
import { canReopen, needsConfirming, permissions } from '@iol/domain';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useIsAllowed, useWrite } from '../../api';
import { useStrings } from '../../i18n';
import { AttemptButton, Button, Notice, useAppNavigation, usePatientText } from '../../ui';
import { changeStrings, sentences } from './change-strings';
import { strings } from './strings';

/** The next step, which depends on where the surgery stands. */
export function SurgeryFooter({ surgery }: { surgery: Surgery }): ReactNode {
  const t = useStrings(strings);
  const says = useStrings(changeStrings);
  const patientText = usePatientText();
  const navigation = useAppNavigation();
  const mayScan = useIsAllowed(permissions.implants);
  const reopen = useWrite('reopenSurgery');
  const confirm = useWrite('confirmPlan');
  const { id, version, status, plan } = surgery;

  if (status !== 'scheduled') {
    return (
      canReopen(surgery) && (
        <>
          <Notice tone="neutral" message={sentences([says.ended[status], plan.length > 0 && says.reopenHint])} />
          <AttemptButton
            look="secondary"
            label={says.reopen}
            attempt={reopen}
            onPress={() => reopen.run({ id, version })}
          />
        </>
      )
    );
  }

  const next = needsConfirming(surgery) ? 'confirm' : mayScan && plan.length > 0 ? 'scan' : 'request';
  const lookOf = (step: typeof next): 'primary' | 'secondary' => (step === next ? 'primary' : 'secondary');
  return (
    <>
      {next === 'confirm' && (
        <>
          <Notice tone="amber" message={says.confirmQuestion(patientText(surgery))} />
          <AttemptButton label={says.confirmPlan} attempt={confirm} onPress={() => confirm.run({ id, version })} />
        </>
      )}
      <Button
        look={lookOf('request')}
        label={t.requestLens}
        onPress={() => navigation.navigate('RequestLens', { surgeryId: id })}
      />
      {mayScan && next !== 'confirm' && (
        <Button
          look={lookOf('scan')}
          icon={ScanLine}
          label={t.scanLens}
          onPress={() => navigation.navigate('ScanImplant', { surgeryId: id })}
        />
      )}
    </>
  );
}
