import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n';
import { Card, ListRow, useAppNavigation } from '../../ui';
import { DraftBadge } from './draft-card';
import { strings } from './strings';
import { useOutbox } from './use-outbox';

/** The way to the outbox, while it has something to show. */
export function OutboxCard(): ReactNode {
  const t = useStrings(strings);
  const navigation = useAppNavigation();
  const { unsent, sent } = useOutbox();
  const refused = unsent.find(({ failure }) => failure);
  if (unsent.length + sent.length === 0) return null;
  return (
    <Card flush>
      <ListRow
        icon={CloudUpload}
        title={t.outbox}
        subtitle={unsent.length ? t.unsent(unsent.length) : t.allSent}
        trailing={refused && <DraftBadge draft={refused} />}
        onPress={() => navigation.navigate('Outbox')}
      />
    </Card>
  );
}
