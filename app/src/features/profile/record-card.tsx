import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useClient, useMe } from '../../api';
import { useStrings, useWords } from '../../i18n';
import { Card, Detail, Divider, Fill, IconButton, Row, Text, useAppNavigation } from '../../ui';
import { strings } from './strings';

export function RecordCard(): ReactNode {
  const t = useStrings(strings);
  const navigation = useAppNavigation();
  const { fullName, licenceNo, specialty, email } = useMe();
  const { clientName, role } = useClient();

  return (
    <Card>
      <Row>
        <Fill>
          <Text variant="heading">{fullName}</Text>
          <Text variant="caption">{useWords().role[role]}</Text>
        </Fill>
        <IconButton
          look="secondary"
          icon={Pencil}
          label={t.editRecord}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </Row>
      <Divider />
      <Detail label={t.licenceNo} value={licenceNo || t.notGiven} />
      <Detail label={t.specialty} value={specialty || t.notGiven} />
      <Detail label={t.clinic} value={clientName} />
      <Detail label={t.email} value={email} />
    </Card>
  );
}
