import { isUnreachable } from '@iol/contract';
import { describeProduct } from '@iol/domain';
import Boxes from 'lucide-react-native/icons/boxes';
import type { ReactNode } from 'react';
import { useCommonStrings, useStrings } from '../../i18n';
import { Button, CandidateList, FailureNotice, ListCard, ListRow, Notice, Spinner, useLabelText } from '../../ui';
import { stepOf, type Checked } from './scan-flow';
import { strings } from './strings';
import type { ScanFlowControls } from './use-scan-flow';
import { InjectorVerdict, LensVerdict } from './verdict-cards';

export function ScanResults({ flow, check, send }: ScanFlowControls): ReactNode {
  const t = useStrings(strings);
  const common = useCommonStrings();
  const labelText = useLabelText();
  const { lens, injector, awaited } = flow;
  const step = stepOf(flow);

  if (awaited?.failure) {
    return (
      <>
        {isUnreachable(awaited.failure) ? (
          <Notice tone="amber" message={t.connectionNeeded} />
        ) : (
          <FailureNotice failure={awaited.failure} />
        )}
        <Button look="secondary" label={common.tryAgain} onPress={() => check(awaited.scan)} />
      </>
    );
  }
  if (awaited) return <Spinner />;
  if (!lens) return null;

  const choiceFor = ({ scan, check: { candidates } }: Checked): ReactNode =>
    candidates.length > 0 && (
      <CandidateList candidates={candidates} onPick={({ id }) => check({ ...scan, pickedItemId: id })} />
    );
  const { item, plannedUnit } = lens.check;

  // What was refused as the injector may have been an unknown lens, so no green stays beside it.
  if (item && injector && step === 'injector') {
    return (
      <>
        <ListCard>
          <ListRow title={describeProduct(item.product)} subtitle={labelText(item)} />
        </ListCard>
        {choiceFor(injector) || <InjectorVerdict check={injector.check} />}
      </>
    );
  }
  return (
    <>
      {choiceFor(lens) || <LensVerdict check={lens.check} overrideReason={flow.overrideReason} />}
      {step === 'refused' && plannedUnit && plannedUnit.id !== item?.id && (
        <ListCard>
          <ListRow
            icon={Boxes}
            title={t.plannedInStock}
            subtitle={`${plannedUnit.warehouseName} · ${labelText(plannedUnit)}`}
          />
        </ListCard>
      )}
      {step === 'confirm' && injector && <InjectorVerdict check={injector.check} />}
      {step === 'confirm' && <Button look="plain" label={t.scanAnother} onPress={() => send({ type: 'restarted' })} />}
    </>
  );
}
