import { describeFailure } from '@iol/contract';
import { checkAccess, permissions } from '@iol/domain';
import Hospital from 'lucide-react-native/icons/hospital';
import type { ReactNode } from 'react';
import { useLanguage, useStrings } from '../../i18n';
import { ListCard, ListRow, Screen, Text, useAppNavigation } from '../../ui';
import { useAssignedClients } from './assigned-clients';
import { strings } from './strings';

export function PickClientScreen(): ReactNode {
  const t = useStrings(strings);
  const language = useLanguage();
  const navigation = useAppNavigation();
  return (
    <Screen title={t.title}>
      <Text variant="label">{t.pickClient}</Text>
      <ListCard>
        {useAssignedClients().map(({ clientId, clientName, ...member }) => {
          const code = checkAccess(permissions.repStock, member);
          return (
            <ListRow
              key={clientId}
              icon={Hospital}
              title={clientName}
              subtitle={code ? describeFailure({ code }, language) : undefined}
              onPress={code ? undefined : () => navigation.navigate('ClientStock', { clientId })}
            />
          );
        })}
      </ListCard>
    </Screen>
  );
}
