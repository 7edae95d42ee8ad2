import { useState, type ReactNode } from 'react';
import { useCommonStrings, useStrings } from '../../i18n';
import { Button, Card, Fill, Loaded, Row, Scanner, Screen, SurgeryHeadingText, Text } from '../../ui';
import { RegisterButton } from '../register';
import { useSurgery } from '../surgeries';
import { RecordedFooter } from './already-recorded';
import { ConfirmFooter } from './confirm-footer';
import { DiscardScan } from './discard-scan';
import { FlowNotices } from './flow-notices';
import { KeptScanList } from './kept-scan-list';
import { QueuedFooter } from './queued-scan';
import { stepOf } from './read-flow';
import { RefusalFooter } from './refusal-footer';
import { acceptedLens } from './scan-flow';
import { ScanResults } from './scan-results';
import { strings } from './strings';
import { useKeptScans } from './use-kept-flow';
import { useScanFlow } from './use-scan-flow';

interface Props {
  surgeryId: string;
  /** A kept scan to take up again. */
  scanId?: string;
  onChangeSurgery(): void;
}

export function ScanSteps({ surgeryId, scanId, onChangeSurgery }: Props): ReactNode {
  const t = useStrings(strings);
  const common = useCommonStrings();
  const surgery = useSurgery(surgeryId);
  const controls = useScanFlow(surgery.data, scanId);
  const { flow } = controls;
  const step = stepOf(flow);
  const currentId = flow.lens?.scan.id;
  const kept = useKeptScans().all.filter(({ lens }) => lens.surgery.id === surgeryId);
  const isSending = Boolean(flow.sent) && !flow.isInDoubt;

  // Saved data may be out of date, so its refusal stops the user only until they choose to go on.
  const [goneOnWith, setGoneOnWith] = useState<string>();
  const queued = step === 'queued' ? controls.offline.verdictsOf(flow) : {};
  const isStopped = Boolean(queued.lens?.reason) && goneOnWith !== currentId && !flow.overrideReason;
  const lens = isStopped ? null : (queued.lens ?? acceptedLens(flow));
  const steps = lens?.product?.preloaded ? 1 : 2;
  const queuesInjector = step === 'queued' && lens && steps === 2 && (!queued.injector || queued.injector.reason);

  function footer(): ReactNode {
    if (step === 'refused') return <RefusalFooter {...controls} />;
    if (step === 'recorded') return <RecordedFooter {...controls} />;
    if (step !== 'queued') return <ConfirmFooter {...controls} />;
    return <QueuedFooter {...controls} onGoOn={isStopped ? () => setGoneOnWith(currentId) : undefined} />;
  }

  // The patient and eye on top are the ones that the verdict was given for.
  const scannedFor = flow.lens?.check?.surgery ?? flow.lens?.scan.surgery;
  const heading = (
    <Loaded read={scannedFor ? { ...surgery, data: scannedFor, failure: undefined } : surgery}>
      {(shown) => (
        <Card>
          <Row gap="s">
            <Fill>
              <SurgeryHeadingText surgery={shown} />
            </Fill>
            <Button look="plain" label={common.change} onPress={onChangeSurgery} />
          </Row>
        </Card>
      )}
    </Loaded>
  );
  return (
    <Screen
      title={t.title}
      actions={
        <>
          <Text variant="caption">{t.step(lens ? steps : 1, steps)}</Text>
          {step === 'lens' && <RegisterButton iconOnly />}
        </>
      }
      pinned={heading}
      footer={footer()}
    >
      <FlowNotices {...controls} />
      <ScanResults {...controls} />
      {surgery.data && !flow.sent && (
        <Scanner
          prompt={lens ? t.promptInjector : t.promptLens}
          hidden={step !== 'lens' && step !== 'injector' && !queuesInjector}
          onScan={controls.check}
        />
      )}
      {currentId && kept.some(({ id }) => id === currentId) && step !== 'recorded' && !isSending && (
        <DiscardScan key={currentId} onDiscard={() => controls.discard(currentId)} />
      )}
      {!isSending && <KeptScanList scans={kept.filter(({ id }) => id !== currentId)} onOpen={controls.resume} />}
    </Screen>
  );
}
