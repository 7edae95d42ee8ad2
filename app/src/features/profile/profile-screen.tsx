import { permissions } from '@iol/domain';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useIsAllowed, useRead } from '../../api';
import { useStrings, useWords } from '../../i18n';
import { Button, Loaded, Notice, Screen, Subheading, Text, useAppNavigation } from '../../ui';
import { AddressCard } from './address-card';
import { RecordCard } from './record-card';
import { strings } from './strings';

export function ProfileScreen(): ReactNode {
  const t = useStrings(strings);
  const navigation = useAppNavigation();
  const addresses = useRead('listAddresses', {});
  const mayEdit = useIsAllowed(permissions.editAddresses);

  return (
    <Screen
      title={useWords().module.profile}
      read={addresses}
      footer={mayEdit && <Button icon={Plus} label={t.addAddress} onPress={() => navigation.navigate('NewAddress')} />}
    >
      <RecordCard />
      <Subheading>{t.addresses}</Subheading>
      <Loaded read={addresses}>
        {({ items }) => (
          <>
            {items.every(({ kind }) => kind !== 'shipping') && <Notice tone="amber" message={t.noShippingAddress} />}
            {items.map((address) => (
              <AddressCard
                key={address.id}
                address={address}
                onEdit={mayEdit ? () => navigation.navigate('EditAddress', { id: address.id }) : undefined}
              />
            ))}
          </>
        )}
      </Loaded>
      {!mayEdit && <Text variant="caption">{t.readOnly}</Text>}
    </Screen>
  );
}
