import { formatInstant } from '@iol/domain';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useClient } from '../../api';
import { useStrings, useWords } from '../../i18n';
import { FailureNotice, Notice, usePatientText } from '../../ui';
import { strings } from './strings';
import type { ScanFlowControls } from './use-scan-flow';

/** What has happened to a scan since it was made. */
export function FlowNotices({ flow, isUnsaved }: ScanFlowControls): ReactNode {
  const t = useStrings(strings);
  const words = useWords();
  const patientText = usePatientText();
  const { timeZone } = useClient();
  const { lens, notConfirmed } = flow;
  if (!lens) return null;

  const then = lens.scan.surgery;
  const now = !flow.failure && lens.check?.surgery;
  return (
    <>
      {isUnsaved && <Notice tone="red" message={t.unsaved} />}
      {notConfirmed?.reason && !lens.check?.recorded && (
        <Notice tone="red" message={t.notConfirmed(words.reason[notConfirmed.reason])} />
      )}
      <FailureNotice failure={notConfirmed?.failure} />
      {now && flow.hasWaited && (
        <Notice tone="neutral" icon={Clock} message={t.scannedAt(formatInstant(lens.scan.at, timeZone))} />
      )}
      {now && (now.patientRef !== then.patientRef || now.eye !== then.eye) && (
        <Notice tone="red" message={t.scannedFor(patientText(then))} />
      )}
    </>
  );
}
