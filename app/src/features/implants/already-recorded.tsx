import type { ScanCheck } from '@iol/contract';
import { describeProduct, formatInstant } from '@iol/domain';
import type { ReactNode } from 'react';
import { useClient } from '../../api';
import { useCommonStrings, useStrings } from '../../i18n';
import { Button, ListCard, ListRow, Notice, useAppNavigation, useLabelText } from '../../ui';
import { strings } from './strings';
import type { ScanFlowControls } from './use-scan-flow';

export function AlreadyRecorded({ check: { item, recorded } }: { check: ScanCheck }): ReactNode {
  const t = useStrings(strings);
  const labelText = useLabelText();
  const { timeZone } = useClient();
  if (!item || !recorded) return null;
  return (
    <>
      <Notice message={t.alreadyRecorded} />
      <ListCard>
        <ListRow title={describeProduct(item.product)} subtitle={labelText(item)} />
        <ListRow title={recorded.scannedByName} subtitle={formatInstant(recorded.implantedAt, timeZone)} />
      </ListCard>
    </>
  );
}

/** Either answer settles the scan, since the register has this very lens on this very surgery. */
export function RecordedFooter({ flow: { lens }, discard }: ScanFlowControls): ReactNode {
  const t = useStrings(strings);
  const common = useCommonStrings();
  const navigation = useAppNavigation();
  const id = lens?.check?.recorded?.deliveryNoteId;
  function settle(leave: () => void): void {
    if (lens) discard(lens.scan.id);
    leave();
  }
  return (
    <>
      {id && (
        <Button
          look="plain"
          label={t.seeNote}
          onPress={() => settle(() => navigation.replace('DeliveryNote', { id }))}
        />
      )}
      <Button label={common.done} onPress={() => settle(() => navigation.popTo('Home'))} />
    </>
  );
}
