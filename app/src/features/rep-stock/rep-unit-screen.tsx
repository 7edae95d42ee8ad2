import { checkTransfer, possibleFindings } from '@iol/domain';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import type { ReactNode } from 'react';
import { useClient, useRead, useToday } from '../../api';
import { useStrings } from '../../i18n';
import { Button, Loaded, Screen, useAppNavigation, type ScreenProps } from '../../ui';
import { ReturnUnitButton, UnitCard, UnitHistory } from '../inventory';
import { strings } from './strings';

export function RepUnitScreen(params: ScreenProps<'RepUnit'>): ReactNode {
  const t = useStrings(strings);
  const navigation = useAppNavigation();
  const today = useToday();
  const read = useRead('getUnit', { id: params.id });

  const lesserActions = read.data && (
    <>
      <ReturnUnitButton unit={read.data} onPress={() => navigation.navigate('RepReturn', params)} />
      {!checkTransfer(read.data, { toOtherClient: false, today }) && (
        <Button
          look="secondary"
          icon={ArrowLeftRight}
          label={t.transfer}
          onPress={() => navigation.navigate('TransferUnit', params)}
        />
      )}
    </>
  );
  const footer = read.data && possibleFindings(read.data).length > 0 && (
    <Button icon={ClipboardPen} label={t.adjust} onPress={() => navigation.navigate('AdjustUnit', params)} />
  );
  return (
    <Screen overline={t.title} title={useClient().clientName} read={read} footer={footer} lesserActions={lesserActions}>
      <Loaded read={read}>
        {({ history, ...unit }) => (
          <>
            <UnitCard unit={unit} />
            <UnitHistory history={history} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
