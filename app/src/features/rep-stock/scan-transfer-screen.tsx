import { MAX_STOCK_LINES, type FailureCode } from '@iol/contract';
import { countUnits, judgeForTransfer, unitWords, type Unit } from '@iol/domain';
import type { ReactNode } from 'react';
import { useClient, useToday } from '../../api';
import { useStrings } from '../../i18n';
import { Button, CollectingScanner, FailureNotice, Notice, Screen, useCollector } from '../../ui';
import { strings } from './strings';
import { TransferLineCard } from './transfer-line-card';
import { DestinationField, TransferEnding } from './transfer-parts';
import { useTransfer } from './use-transfer';

/** For a scanned lot, its twin in the warehouse that the rep takes it from. */
type Sources = Record<string, Unit>;

export function ScanTransferScreen(): ReactNode {
  const t = { ...useStrings(unitWords), ...useStrings(strings) };
  const today = useToday();
  const collector = useCollector<Sources>({
    id: 'transfer',
    details: {},
    judge: (unit) => judgeForTransfer(unit, today),
    maxLines: MAX_STOCK_LINES,
  });
  const { details: sources, setDetails: setSources } = collector;
  const transfer = useTransfer(collector);
  const { failure } = transfer;

  const problemOf = (unit: Unit): FailureCode | null =>
    unit.warehouseId === transfer.form.values.toWarehouseId ? 'transfer_same_warehouse' : transfer.check(unit);
  const refusalOf = ({ serial, lot }: Unit): FailureCode | null =>
    failure?.errors?.some(({ message }) => message === (serial ?? lot)) ? failure.code : null;

  const lines = collector.lines.map((line) => ({ ...line, source: sources[line.unit.id] ?? line.unit }));
  const blocked = lines.filter(({ source }) => problemOf(source)).length;

  const footer = (
    <>
      {blocked > 0 ? <Notice tone="red" message={t.blocked(blocked)} /> : <FailureNotice failure={failure} />}
      <Button
        label={lines.length > 0 ? `${t.transfer} ${t.units(countUnits(lines))}` : t.transfer}
        disabled={lines.length === 0 || blocked > 0 || !collector.isSettled}
        busy={transfer.isPending}
        onPress={() => transfer.send(lines.map(({ source, qty }) => ({ stockItemId: source.id, qty })))}
      />
    </>
  );
  return (
    <Screen overline={useClient().clientName} title={t.scanTransfer} footer={footer}>
      <DestinationField transfer={transfer} />
      <CollectingScanner
        collector={collector}
        statusRefusal={t.notTransferable}
        paused={transfer.isPending || transfer.outcome !== undefined}
      />
      {lines.map(({ unit, source, qty }) => (
        <TransferLineCard
          key={unit.id}
          unit={source}
          problem={problemOf(source) ?? refusalOf(source)}
          qty={{ value: qty, onChange: (value) => collector.setQty(unit, value) }}
          onTakeFrom={(twin) => setSources({ ...sources, [unit.id]: twin })}
          onRemove={() => collector.remove(unit)}
        />
      ))}
      <TransferEnding transfer={transfer} scanned={collector} />
    </Screen>
  );
}
