import type { ScanCheck } from '@iol/contract';
import { describeProduct, type ProductKind } from '@iol/domain';
import Boxes from 'lucide-react-native/icons/boxes';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../api';
import { useStrings } from '../../i18n';
import { Bar, Button, CandidateList, ListCard, ListRow, Spinner, useLabelText } from '../../ui';
import { ReceiveOnTheSpot } from '../receiving';
import { AlreadyRecorded } from './already-recorded';
import { QueuedScan } from './queued-scan';
import { stepOf } from './read-flow';
import { strings } from './strings';
import type { ScanFlowControls } from './use-scan-flow';
import { InjectorVerdict, LensVerdict } from './verdict-cards';

export function ScanResults(controls: ScanFlowControls): ReactNode {
  const t = useStrings(strings);
  const labelText = useLabelText();
  const isOnline = useIsOnline();
  const { flow, pick, recheck, restart } = controls;
  const lens = flow.lens?.check;
  const injector = flow.injector?.check;
  const step = stepOf(flow);

  if (flow.isChecking && (isOnline || step !== 'queued')) return <Spinner />;
  if (step === 'queued' || step === 'inDoubt') return <QueuedScan {...controls} />;
  if (!lens) return null;
  if (step === 'recorded') return <AlreadyRecorded check={lens} />;

  const choiceFor = (place: ProductKind, { candidates }: ScanCheck): ReactNode =>
    candidates.length > 0 && <CandidateList candidates={candidates} onPick={({ id }) => pick(place, id)} />;
  const receiptFor = ({ reason, item: unit }: ScanCheck): ReactNode =>
    reason === 'not_received' && unit && <ReceiveOnTheSpot unitId={unit.id} onReceived={recheck} />;
  const { item, plannedUnit } = lens;

  // What was refused as the injector may have been an unknown lens, so no green stays beside it.
  if (item && injector && step === 'injector') {
    return (
      <>
        <Bar>
          <ListCard>
            <ListRow title={describeProduct(item.product)} subtitle={labelText(item)} />
          </ListCard>
        </Bar>
        {choiceFor('injector', injector) || <InjectorVerdict check={injector} />}
        {receiptFor(injector)}
      </>
    );
  }
  return (
    <>
      {choiceFor('lens', lens) || <LensVerdict check={lens} overrideReason={flow.overrideReason} />}
      {receiptFor(lens)}
      {step === 'refused' && plannedUnit && plannedUnit.id !== item?.id && (
        <ListCard>
          <ListRow
            icon={Boxes}
            title={t.plannedInStock}
            subtitle={`${plannedUnit.warehouseName} · ${labelText(plannedUnit)}`}
          />
        </ListCard>
      )}
      {step === 'confirm' && injector && <InjectorVerdict check={injector} />}
      {step === 'confirm' && !flow.sent && <Button look="plain" label={t.scanAnother} onPress={restart} />}
    </>
  );
}
