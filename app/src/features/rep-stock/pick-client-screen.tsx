import { describeFailure } from '@iol/contract';
import { checkAccess, permissions } from '@iol/domain';
import type { ReactNode } from 'react';
import { useRead } from '../../api';
import { useLanguage, useStrings } from '../../i18n';
import { Screen, useAppNavigation } from '../../ui';
import { useAssignedClients } from './assigned-clients';
import { strings } from './strings';
import { VisitCard } from './visit-card';
import { VisitList } from './visit-list';

export function PickClientScreen(): ReactNode {
  const language = useLanguage();
  const navigation = useAppNavigation();
  const visits = useRead('listVisits', {});
  return (
    <Screen title={useStrings(strings).title} read={visits}>
      <VisitList read={visits} onPick={(clientId) => navigation.navigate('ClientStock', { clientId })} />
      {useAssignedClients().map(({ clientId, clientName, ...member }) => {
        const code = checkAccess(permissions.repStock, member);
        return code && <VisitCard key={clientId} title={clientName} remark={describeFailure({ code }, language)} />;
      })}
    </Screen>
  );
}
