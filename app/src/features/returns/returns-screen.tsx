import type { ReturnRequest } from '@iol/contract';
import { returnWords } from '@iol/domain';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { usePages } from '../../api';
import { useStrings, useWords } from '../../i18n';
import {
  Button,
  Card,
  Divider,
  EmptyState,
  Loaded,
  LongList,
  ResumePile,
  Screen,
  Text,
  useAppNavigation,
} from '../../ui';
import { ReturnHeading, ReturnLineText } from './return-parts';
import { strings } from './strings';

const LINES_SHOWN = 3;

function ReturnCard({ request }: { request: ReturnRequest }): ReactNode {
  const t = useStrings(strings);
  const navigation = useAppNavigation();
  const { id, number, lines } = request;
  return (
    <Card onPress={() => navigation.navigate('Return', { id })}>
      <ReturnHeading title={useStrings(returnWords).numbered(number)} request={request} />
      <Divider />
      {lines.slice(0, LINES_SHOWN).map((line, index) => (
        <ReturnLineText key={index} line={line} />
      ))}
      {lines.length > LINES_SHOWN && (
        <Text variant="label" colour="brand">
          {t.moreLines(lines.length - LINES_SHOWN)}
        </Text>
      )}
    </Card>
  );
}

export function ReturnsScreen(): ReactNode {
  const t = useStrings(strings);
  const navigation = useAppNavigation();
  const returns = usePages('listReturns', {});
  const scan = (): void => navigation.navigate('NewReturn');
  const footer = <Button icon={ScanLine} label={t.newReturn} onPress={scan} />;
  return (
    <Screen fixed title={useWords().module.returns} read={returns} footer={footer}>
      <ResumePile id="return" title={t.resume} onPress={scan} />
      <Loaded read={returns}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon={Undo2} title={t.empty} hint={t.emptyHint} />
          ) : (
            <LongList items={items} rowHeight={180} gap="m" read={returns}>
              {(request) => <ReturnCard request={request} />}
            </LongList>
          )
        }
      </Loaded>
    </Screen>
  );
}
