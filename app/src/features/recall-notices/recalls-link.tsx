import { recallWords } from '@iol/domain';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n';
import { ListCard, ListRow, useAppNavigation } from '../../ui';
import { strings } from './strings';

/** The way to a recall whose banner has left the home screen. */
export function RecallsLink(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ListCard>
      <ListRow
        icon={ShieldAlert}
        title={useStrings(recallWords).title}
        subtitle={useStrings(strings).linkHint}
        onPress={() => navigation.navigate('Recalls')}
      />
    </ListCard>
  );
}
