import { detailDifference, isAdjustable, nameDifference, type CountDifference, type CountResult } from '@iol/domain';
import PackageCheck from 'lucide-react-native/icons/package-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { useClient, useIsOnline, useRead } from '../../api';
import { useLanguage, useStrings } from '../../i18n';
import {
  Badge,
  EmptyState,
  FailureNotice,
  LeaveGuard,
  ListRow,
  Loaded,
  Notice,
  Screen,
  type ScreenProps,
} from '../../ui';
import { CloseButton } from './close-button';
import { DecisionSheet, usualDecision, type Decision } from './decision-sheet';
import { DifferenceList } from './difference-list';
import { strings } from './strings';
import { useCountScans } from './use-count-scans';

export function ReviewScreen({ clientId, id }: ScreenProps<'ReviewCount'>): ReactNode {
  const t = useStrings(strings);
  const language = useLanguage();
  const isOnline = useIsOnline();
  const scans = useCountScans(id);
  // A scan that the server lacks would show as a missing unit.
  const review = useRead('getCountReview', scans.unsent === 0 ? { id } : null);
  const [decisions, setDecisions] = useState<Record<string, Decision>>({});
  const [opened, setOpened] = useState<CountDifference>();

  const decisionOn = ({ key }: CountDifference): Decision => decisions[key] ?? usualDecision;
  const adjustable = review.data?.differences.filter(isAdjustable) ?? [];
  const booked = adjustable.map((each) => ({ ...each, ...decisionOn(each) })).filter(({ isBooked }) => isBooked);
  const isCurrent = isOnline && review.data && !review.isFetching && !review.failure;

  function row(difference: CountDifference): ReactNode {
    const { isBooked, comment } = decisionOn(difference);
    const choice = isAdjustable(difference) && {
      trailing: isBooked ? <Badge tone="brand" label={t.willAdjust} /> : <Badge label={t.unadjusted} />,
      onPress: () => setOpened(difference),
    };
    const subtitle = [detailDifference(difference, language), isBooked && comment].filter(Boolean).join('\n');
    return <ListRow title={nameDifference(difference, language)} subtitle={subtitle} {...choice} />;
  }

  function list({ differences, counted, expected }: CountResult): ReactNode {
    if (differences.length === 0) return <EmptyState icon={PackageCheck} title={t.noDifferences} hint={t.allMatches} />;
    const summary = <Notice message={`${t.counted}: ${t.progress(counted, expected)}`} />;
    return (
      <DifferenceList differences={differences} summary={summary} hints={t.kindHint}>
        {row}
      </DifferenceList>
    );
  }

  const footer = <CloseButton clientId={clientId} id={id} booked={booked} disabled={!isCurrent} />;
  return (
    <Screen fixed overline={`${t.count} · ${useClient().clientName}`} title={t.differences} footer={footer}>
      <FailureNotice failure={scans.failure} />
      {!isOnline && <EmptyState icon={WifiOff} title={t.reviewOffline} hint={t.reviewOfflineHint} />}
      {isOnline && !scans.failure && <Loaded read={review}>{list}</Loaded>}
      {opened && (
        <DecisionSheet
          difference={opened}
          decision={decisionOn(opened)}
          onDecide={(decision) => {
            setDecisions({ ...decisions, [opened.key]: decision });
            setOpened(undefined);
          }}
          onClose={() => setOpened(undefined)}
        />
      )}
      <LeaveGuard when={Object.keys(decisions).length > 0} />
    </Screen>
  );
}
