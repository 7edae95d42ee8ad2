import type { UnitEvent } from '@iol/contract';
import { formatInstant } from '@iol/domain';
import { Fragment, type ReactNode } from 'react';
import { useClient } from '../../api';
import { useStrings, useWords } from '../../i18n';
import { Card, Divider, Row, Stack, Subheading, Text } from '../../ui';
import { MarkedLine, StatusBadge } from './marks';
import { strings } from './strings';

export function UnitHistory({ history }: { history: UnitEvent[] }): ReactNode {
  const t = useStrings(strings);
  const words = useWords();
  const { timeZone } = useClient();

  function routeOf({ fromWarehouse, toWarehouse }: UnitEvent): string {
    if (!fromWarehouse) return t.fromOtherClient;
    return toWarehouse ? `${fromWarehouse} → ${toWarehouse}` : t.toOtherClient;
  }

  return (
    <>
      <Subheading>{t.history}</Subheading>
      <Card>
        {history.map((event, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <Stack gap="hair">
              <Row>
                <MarkedLine badges={<StatusBadge status={event.status} />}>
                  <Text variant="strong">{words.stockEvent[event.type]}</Text>
                </MarkedLine>
              </Row>
              <Text variant="caption">{`${formatInstant(event.at, timeZone)} · ${event.actorName}`}</Text>
              {event.type === 'transferred' && <Text variant="caption">{routeOf(event)}</Text>}
              {event.comment ? <Text>{event.comment}</Text> : null}
            </Stack>
          </Fragment>
        ))}
      </Card>
    </>
  );
}
