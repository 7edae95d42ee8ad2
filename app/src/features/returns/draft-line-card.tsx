import { MAX_RETURN_QTY } from '@iol/contract';
import { describeProduct, needsReasonText, returnReasonsFor, returnWords } from '@iol/domain';
import type { ReactNode } from 'react';
import { useRead } from '../../api';
import { useStrings, useWords } from '../../i18n';
import {
  Button,
  Notice,
  ScannedCard,
  SelectField,
  Stack,
  Stepper,
  Text,
  TextField,
  useLabelText,
  type Collector,
} from '../../ui';
import { strings } from './strings';
import type { DraftLine } from './use-return-draft';

interface Props {
  line: DraftLine;
  collector: Collector;
}

function LotQuantity({ line: { unit, qty }, collector }: Props): ReactNode {
  const t = useStrings(strings);
  const { data } = useRead('getUnitToReturn', { id: unit.id });
  const max = Math.min(data?.returnable ?? Infinity, MAX_RETURN_QTY);
  return (
    <Stack gap="none">
      <Stepper label={t.qty} max={max} value={qty} onChange={(value) => collector.setQty(unit, value)} />
      {data && <Text variant="caption">{t.returnable(data.returnable)}</Text>}
    </Stack>
  );
}

export function DraftLineCard({ line, collector }: Props): ReactNode {
  const t = useStrings(strings);
  const words = useWords();
  const reasons = useStrings(returnWords).reason;
  const { unit, problem, shareReason } = line;
  const label = useLabelText()(unit);
  return (
    <ScannedCard title={describeProduct(unit.product)} label={label} onRemove={() => collector.remove(unit)}>
      {problem ? <Notice tone="red" message={`${t.notReturnable}: ${problem.toLowerCase()}`} /> : null}
      {unit.heldFor ? <Notice tone="amber" message={t.held} /> : null}
      {unit.recalled && <Notice tone="neutral" message={words.reason.recalled} />}
      {unit.serial === null && <LotQuantity line={line} collector={collector} />}
      <SelectField
        label={t.reason}
        options={returnReasonsFor(unit).map((value) => ({ value, label: reasons[value] }))}
        {...line.reason}
      />
      {needsReasonText(line.reason.value) && (
        <TextField label={t.reasonText} hint={t.reasonTextHint} {...line.reasonText} />
      )}
      {shareReason && <Button look="plain" label={t.sameForAll} onPress={shareReason} />}
    </ScannedCard>
  );
}
