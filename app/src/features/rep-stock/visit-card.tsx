import type { Visit } from '@iol/contract';
import { isCountDue } from '@iol/domain';
import type { ReactNode } from 'react';
import { useClient, useRead } from '../../api';
import { useStrings } from '../../i18n';
import { Badge, Card, Chevron, Fill, Row, Text, useAppNavigation } from '../../ui';
import { useMarkBadges } from '../inventory';
import { strings } from './strings';

interface Props {
  title: string;
  /** Absent until it has been read. */
  visit?: Visit;
  remark?: string;
  onPress?(): void;
}

export function VisitCard({ title, visit, remark, onPress }: Props): ReactNode {
  const t = useStrings(strings);
  const short = visit?.short ? [{ label: t.short(visit.short), tone: 'amber' as const }] : [];
  const reasons = [...useMarkBadges(visit ?? {}), ...short];
  return (
    <Card gap="s" onPress={onPress}>
      <Row>
        <Fill>
          <Text variant="strong">{title}</Text>
          <Text variant="caption" colour={visit && isCountDue(visit) ? 'amber' : 'muted'}>
            {visit ? t.counted(visit.daysSinceCount) : (remark ?? ' ')}
          </Text>
        </Fill>
        {onPress && <Chevron />}
      </Row>
      {reasons.length > 0 && (
        <Row wrap gap="xs">
          {reasons.map((reason) => (
            <Badge key={reason.label} {...reason} />
          ))}
        </Row>
      )}
    </Card>
  );
}

/** For the home screen, where a rep of a single client starts. */
export function ChosenClientVisit(): ReactNode {
  const navigation = useAppNavigation();
  const { clientId } = useClient();
  return (
    <VisitCard
      title={useStrings(strings).nextVisit}
      visit={useRead('listVisits', {}).data?.items.find((each) => each.clientId === clientId)}
      onPress={() => navigation.navigate('ClientStock', { clientId })}
    />
  );
}
