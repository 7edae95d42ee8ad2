import Hospital from 'lucide-react-native/icons/hospital';
import KeyRound from 'lucide-react-native/icons/key-round';
import Languages from 'lucide-react-native/icons/languages';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { chooseClient, useAppDispatch, useClient, useFreshProfile, useMe } from '../../api';
import { useCommonStrings, useStrings, useWords } from '../../i18n';
import { LanguageSwitch, ListCard, ListRow, Screen, Subheading, useAppNavigation } from '../../ui';
import { RecallsLink } from '../recall-notices';
import { AutoRestock } from './auto-restock';
import { ExpiryMail } from './expiry-mail';
import { SignOutButton } from './sign-out-button';
import { strings } from './strings';

export function SettingsScreen(): ReactNode {
  const t = useStrings(strings);
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { fullName, email, memberships } = useMe();
  const { clientName, role } = useClient();

  return (
    <Screen title={t.title} read={useFreshProfile()} footer={<SignOutButton />}>
      <ListCard>
        <ListRow icon={UserRound} title={fullName} subtitle={`${useWords().role[role]}\n${email}`} />
        <ListRow
          icon={Languages}
          title={useCommonStrings().language}
          subtitle={t.languageName}
          trailing={<LanguageSwitch />}
        />
        <ListRow
          icon={KeyRound}
          title={t.passkeys}
          subtitle={t.passkeysHint}
          onPress={() => navigation.navigate('Passkeys')}
        />
      </ListCard>
      <ExpiryMail />
      <Subheading>{clientName}</Subheading>
      <AutoRestock />
      <RecallsLink />
      {memberships.length > 1 && (
        <ListCard>
          <ListRow
            icon={Hospital}
            title={t.switchClient}
            subtitle={t.clients(memberships.length)}
            onPress={() => dispatch(chooseClient(null))}
          />
        </ListCard>
      )}
    </Screen>
  );
}
