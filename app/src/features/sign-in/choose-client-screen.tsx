import { checkAccess, permissions } from '@iol/domain';
import Hospital from 'lucide-react-native/icons/hospital';
import type { ReactNode } from 'react';
import { chooseClient, useAppDispatch, useMe, useRead } from '../../api';
import { useStrings, useWords } from '../../i18n';
import { FailureNotice, LanguageSwitch, ListCard, ListRow, Screen } from '../../ui';
import { VisitList } from '../rep-stock';
import { SignOutButton } from '../settings';
import { strings } from './strings';

export function ChooseClientScreen(): ReactNode {
  const t = useStrings(strings);
  const words = useWords();
  const dispatch = useAppDispatch();
  const { fullName, memberships } = useMe();
  const unranked = memberships.filter((member) => checkAccess(permissions.repStock, member));
  const isRep = unranked.length < memberships.length;
  const visits = useRead('listVisits', isRep ? {} : null);
  const choose = (clientId: string): void => void dispatch(chooseClient(clientId));

  return (
    <Screen
      isRoot
      overline={fullName}
      title={t.chooseClient}
      read={isRep ? visits : undefined}
      actions={<LanguageSwitch />}
      footer={<SignOutButton />}
    >
      {memberships.length === 0 && <FailureNotice failure={{ code: 'account_not_enabled' }} />}
      {isRep && <VisitList read={visits} onPick={choose} />}
      {unranked.length > 0 && (
        <ListCard>
          {unranked.map(({ clientId, clientName, role }) => (
            <ListRow
              key={clientId}
              icon={Hospital}
              title={clientName}
              subtitle={words.role[role]}
              onPress={() => choose(clientId)}
            />
          ))}
        </ListCard>
      )}
    </Screen>
  );
}
