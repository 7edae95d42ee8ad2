import { countUnits, type Unit } from '@iol/domain';
import { useState, type ReactNode } from 'react';
import { useClient, useRead } from '../../api';
import { useStrings } from '../../i18n';
import {
  Button,
  CollectingScanner,
  FailureNotice,
  LeaveGuard,
  Loaded,
  Notice,
  Screen,
  Spinner,
  type ScreenProps,
} from '../../ui';
import { DraftLineCard } from './draft-line-card';
import { strings } from './strings';
import { useReturnDraft } from './use-return-draft';

interface Ending {
  /** By default, the new return opens. */
  onSent?(): void;
}

function ReturnForm({ first, onSent }: { first?: Unit } & Ending): ReactNode {
  const t = useStrings(strings);
  const { collector, lines, incomplete, isSending, failure, submit } = useReturnDraft(first, onSent);
  const hasLines = lines.length > 0;

  const footer = (
    <>
      {incomplete > 0 ? <Notice tone="red" message={t.incomplete(incomplete)} /> : <FailureNotice failure={failure} />}
      <Button
        label={hasLines ? `${t.submit} · ${t.units(countUnits(lines))}` : t.submit}
        disabled={!hasLines || !collector.isSettled}
        busy={isSending}
        onPress={submit}
      />
    </>
  );
  return (
    <Screen overline={useClient().clientName} title={t.newReturn} footer={footer}>
      <CollectingScanner collector={collector} statusRefusal={t.notReturnable} paused={isSending} />
      {lines.map((line) => (
        <DraftLineCard key={line.unit.id} line={line} collector={collector} />
      ))}
      <LeaveGuard when={!collector.isEmpty} onDiscard={collector.forget} />
    </Screen>
  );
}

export function NewReturnScreen({ unitId, onSent }: ScreenProps<'NewReturn'> & Ending): ReactNode {
  const t = useStrings(strings);
  // The form starts from the server's answer and not the cache's, and no later read may restart it.
  const [first, setFirst] = useState<Unit>();
  const [openedAt] = useState(() => new Date().toISOString());
  const read = useRead('getUnitToReturn', unitId && !first ? { id: unitId } : null);
  if (!first && read.data && (read.failure || (read.updatedAt ?? '') >= openedAt)) setFirst(read.data.unit);

  if (!unitId || first) return <ReturnForm first={first} onSent={onSent} />;
  return (
    <Screen title={t.newReturn}>
      <Loaded read={read}>{() => <Spinner />}</Loaded>
    </Screen>
  );
}
