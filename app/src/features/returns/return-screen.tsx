import { returnWords } from '@iol/domain';
import type { ReactNode } from 'react';
import { useRead } from '../../api';
import { useStrings } from '../../i18n';
import { Card, Loaded, Notice, Screen, type ScreenProps } from '../../ui';
import { ReturnHeading, ReturnLineText } from './return-parts';
import { strings } from './strings';
import { WithdrawReturn } from './withdraw-return';

export function ReturnScreen({ id }: ScreenProps<'Return'>): ReactNode {
  const t = useStrings(strings);
  const { numbered } = useStrings(returnWords);
  const read = useRead('getReturn', { id });
  const footer = read.data?.status === 'pending' && <WithdrawReturn request={read.data} />;
  return (
    <Screen title={read.data ? numbered(read.data.number) : t.aReturn} read={read} footer={footer}>
      <Loaded read={read}>
        {(request) => (
          <>
            <Card>
              <ReturnHeading title={request.requestedByName} request={request} />
            </Card>
            {request.status === 'pending' && <Notice message={t.awaitingSupplier} />}
            {request.lines.map((line, index) => (
              <Card key={index}>
                <ReturnLineText line={line} />
              </Card>
            ))}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
