import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactNode } from 'react';
import { useCommonStrings, useStrings, useWords } from '../../i18n';
import { Button, Loaded, Scanner, Screen, ScrollToTop, useAppNavigation } from '../../ui';
import { DraftCard } from '../outbox';
import { RegisterButton } from '../register';
import { useSurgery } from '../surgeries';
import { AdditionNotice } from './addition-notice';
import { RecordedFooter } from './already-recorded';
import { ChosenSurgery } from './chosen-surgery';
import { ConfirmFooter } from './confirm-footer';
import { DiscardScan } from './discard-scan';
import { FlowNotices } from './flow-notices';
import { KeptScanList } from './kept-scan-list';
import { mishapStrings } from './mishap-strings';
import { stepOf } from './read-flow';
import { RefusalActions } from './refusal-actions';
import { acceptedLens, type Addition, type KeptScan } from './scan-flow';
import { ScanResults } from './scan-results';
import { strings } from './strings';
import { useKeptScans } from './use-kept-flow';
import { useMishaps } from './use-mishaps';
import { useScanFlow } from './use-scan-flow';
import { useUnsentLenses } from './use-unsent-lenses';

interface Props {
  surgeryId: string;
  /** A kept scan to take up again. */
  scanId?: string;
  addition?: Addition;
  onChangeSurgery(): void;
  /** The scan was made on the wrong surgery, and its box may be gone. */
  onMisplaced(kept: KeptScan): void;
}

export function ScanSteps({ surgeryId, scanId, addition: asked, onChangeSurgery, onMisplaced }: Props): ReactNode {
  const t = useStrings(strings);
  const says = useStrings(mishapStrings);
  const common = useCommonStrings();
  const words = useWords();
  const navigation = useAppNavigation();
  const surgery = useSurgery(surgeryId);
  const controls = useScanFlow(surgery.data, scanId);
  const { flow } = controls;
  const mishaps = useMishaps(surgeryId, controls);
  const unsentLenses = useUnsentLenses(surgeryId);
  const addition = flow.lens ? flow.lens.scan.addition : asked;
  const step = stepOf(flow);
  const currentId = flow.lens?.scan.id;
  const kept = useKeptScans().all.filter(({ lens }) => lens.surgery.id === surgeryId);
  const current = kept.find(({ id }) => id === currentId);
  const isSending = Boolean(flow.sent) && !flow.isInDoubt;

  // Saved data may be out of date, so its refusal stops the user only until they choose to go on.
  const [goneOnWith, setGoneOnWith] = useState<string>();
  const queued = step === 'queued' ? controls.offline.verdictsOf(flow) : {};
  const isStopped = Boolean(queued.lens?.reason) && goneOnWith !== currentId && !flow.overrideReason;
  const lens = isStopped ? null : (queued.lens ?? acceptedLens(flow));
  const steps = lens?.product?.preloaded ? 1 : 2;
  const queuesInjector = step === 'queued' && lens && steps === 2 && (!queued.injector || queued.injector.reason);

  function footer(): ReactNode {
    if (step === 'refused' || isStopped)
      return <Button icon={ScanLine} label={t.scanAnother} onPress={controls.restart} />;
    if (step === 'recorded') return <RecordedFooter {...controls} />;
    if (step !== 'queued') return <ConfirmFooter {...controls} onReport={mishaps.report} />;
    return <Button label={t.validateLater} onPress={() => navigation.popTo('Home')} />;
  }

  function lesserActions(): ReactNode {
    if (step === 'refused') return <RefusalActions {...controls} onReport={mishaps.report} />;
    if (isStopped) return <Button look="plain" label={t.goOn} onPress={() => setGoneOnWith(currentId)} />;
    return (
      step === 'queued' && (
        <Button look="plain" label={common.tryAgain} busy={flow.isChecking} onPress={controls.recheck} />
      )
    );
  }

  // The patient and eye on top are the ones that the verdict was given for.
  const scannedFor = flow.lens?.check?.surgery ?? flow.lens?.scan.surgery;
  const heading = (
    <Loaded read={scannedFor ? { ...surgery, data: scannedFor, failure: undefined } : surgery}>
      {(shown) => <ChosenSurgery surgery={shown} onChange={onChangeSurgery} />}
    </Loaded>
  );
  return (
    <Screen
      title={t.title}
      overline={t.step(lens ? steps : 1, steps)}
      actions={step === 'lens' && <RegisterButton iconOnly />}
      pinned={heading}
      footer={footer()}
      lesserActions={lesserActions()}
    >
      {/* On a small screen, the user may have scrolled to the camera, past where the verdict appears. */}
      <ScrollToTop occasion={[step, currentId, flow.injector?.scan.id].join()} />
      {addition && step !== 'recorded' && <AdditionNotice surgeryId={surgeryId} addition={addition} />}
      <FlowNotices {...controls} />
      <ScanResults {...controls} />
      {unsentLenses.map((draft) => draft.failure && <DraftCard key={draft.id} draft={draft} />)}
      {surgery.data && !flow.sent && (
        <Scanner
          alone={!lens}
          prompt={lens ? t.promptInjector : t.promptLens}
          hidden={mishaps.isReporting || (step !== 'lens' && step !== 'injector' && !queuesInjector)}
          onScan={(scan) => mishaps.isReporting || controls.check(scan, addition)}
        />
      )}
      {step === 'injector' && !flow.injector && (
        <Button look="plain" label={says.noInjector} disabled={flow.isChecking} onPress={mishaps.report} />
      )}
      {!flow.sent && step !== 'queued' && step !== 'recorded' && (
        <Button look="plain" label={words.unitStatus.wasted} disabled={flow.isChecking} onPress={mishaps.waste} />
      )}
      {(!flow.lens || flow.lens.check?.reason === 'surgery_closed') && (
        <Button look="plain" label={says.seeSurgery} onPress={() => navigation.popTo('Surgery', { id: surgeryId })} />
      )}
      {current && step !== 'recorded' && flow.hasWaited && !flow.sent && (
        <Button look="plain" label={says.misplaced} disabled={flow.isChecking} onPress={() => onMisplaced(current)} />
      )}
      {current && step !== 'recorded' && !isSending && (
        <DiscardScan key={current.id} onDiscard={() => controls.discard(current.id)} />
      )}
      {!isSending && <KeptScanList scans={kept.filter(({ id }) => id !== currentId)} onOpen={controls.resume} />}
      {mishaps.sheet}
    </Screen>
  );
}
