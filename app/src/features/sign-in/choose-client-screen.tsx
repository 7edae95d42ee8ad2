import Hospital from 'lucide-react-native/icons/hospital';
import type { ReactNode } from 'react';
import { chooseClient, useAppDispatch, useMe } from '../../api';
import { useStrings, useWords } from '../../i18n';
import { FailureNotice, LanguageSwitch, ListCard, ListRow, Screen } from '../../ui';
import { SignOutButton } from '../settings';
import { strings } from './strings';

export function ChooseClientScreen(): ReactNode {
  const t = useStrings(strings);
  const words = useWords();
  const dispatch = useAppDispatch();
  const { fullName, memberships } = useMe();

  return (
    <Screen isRoot overline={fullName} title={t.chooseClient} actions={<LanguageSwitch />} footer={<SignOutButton />}>
      {memberships.length === 0 && <FailureNotice failure={{ code: 'account_not_enabled' }} />}
      <ListCard>
        {memberships.map(({ clientId, clientName, role }) => (
          <ListRow
            key={clientId}
            icon={Hospital}
            title={clientName}
            subtitle={words.role[role]}
            onPress={() => dispatch(chooseClient(clientId))}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
