import type { CountSheet } from '@iol/contract';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useClient, useIsOnline, useRead } from '../../api';
import { useCommonStrings, useStrings } from '../../i18n';
import {
  Badge,
  Button,
  CandidateList,
  ConfirmWrite,
  FailureNotice,
  Loaded,
  Notice,
  Scanner,
  ScanProgress,
  Screen,
  Sheet,
  SheetButton,
  Text,
  useAppNavigation,
  useGoBack,
  type ScreenProps,
} from '../../ui';
import { ReportScreen } from './report-screen';
import { ScanList } from './scan-list';
import { strings } from './strings';
import { useCountScans, type CountScans } from './use-count-scans';
import { useCounting, type Counting } from './use-counting';

function Progress({ totals, unsent }: Pick<Counting, 'totals'> & Pick<CountScans, 'unsent'>): ReactNode {
  const t = useStrings(strings);
  return (
    <ScanProgress count={totals.counted} of={totals.expected}>
      {totals.counted === totals.expected ? (
        <Badge tone="green" icon={Check} label={t.complete} />
      ) : (
        <Badge tone="brand" label={t.status.open} />
      )}
      {totals.unlisted > 0 && <Badge tone="amber" label={t.unlistedCount(totals.unlisted)} />}
      {unsent > 0 && <Badge label={t.unsent(unsent)} />}
    </ScanProgress>
  );
}

function AbandonButton({ id }: { id: string }): ReactNode {
  const t = useStrings(strings);
  const goBack = useGoBack();
  return (
    <SheetButton iconOnly icon={Trash} label={t.abandon}>
      {(close) => (
        <ConfirmWrite
          name="abandonCount"
          input={{ id }}
          title={t.abandon}
          message={t.abandonMessage}
          confirmLabel={t.abandon}
          onDone={goBack}
          onClose={close}
        />
      )}
    </SheetButton>
  );
}

function ScanCount({ sheet, scans }: { sheet: CountSheet; scans: CountScans }): ReactNode {
  const t = useStrings(strings);
  const common = useCommonStrings();
  const navigation = useAppNavigation();
  const { clientId, clientName } = useClient();
  const isOnline = useIsOnline();
  const counting = useCounting(sheet, scans);
  const pickNone = (): void => counting.pick(null);

  return (
    <Screen
      overline={`${t.count} · ${clientName}`}
      title={sheet.warehouseName}
      actions={<AbandonButton id={sheet.id} />}
      pinned={<Progress totals={counting.totals} unsent={scans.unsent} />}
      footer={
        <Button label={t.review} onPress={() => navigation.navigate('ReviewCount', { clientId, id: sheet.id })} />
      }
    >
      {!isOnline && <Notice tone="neutral" message={t.offline} />}
      {!counting.isKept && <Notice tone="red" message={t.notKept} />}
      <FailureNotice failure={scans.failure} />
      {sheet.models.length > 0 && <Text variant="caption">{`${t.models}: ${sheet.models.join(', ')}`}</Text>}
      <Scanner several prompt={t.prompt} onScan={({ code }) => counting.scan(code)} />
      {counting.unreadable > 0 && (
        <>
          <Notice tone="red" message={t.unreadable(counting.unreadable)} />
          <Button look="plain" label={common.understood} onPress={counting.dismissUnreadable} />
        </>
      )}
      <ScanList {...counting} />
      {counting.toPick > 0 && (
        <Sheet
          title={t.toPick(counting.toPick)}
          onClose={pickNone}
          footer={<Button look="plain" label={common.noneOfThese} onPress={pickNone} />}
        >
          <CandidateList candidates={counting.candidates} onPick={counting.pick} />
        </Sheet>
      )}
    </Screen>
  );
}

export function CountScreen({ id }: ScreenProps<'Count'>): ReactNode {
  const t = useStrings(strings);
  const sheet = useRead('getCountSheet', { id });
  const scans = useCountScans(id);
  if (sheet.data?.status === 'closed') return <ReportScreen id={id} />;
  if (sheet.data?.status === 'open' && scans.read.data) return <ScanCount sheet={sheet.data} scans={scans} />;
  return (
    <Screen title={t.count}>
      <Loaded read={sheet.data ? scans.read : sheet}>
        {() => <FailureNotice failure={{ code: 'count_ended' }} />}
      </Loaded>
    </Screen>
  );
}
