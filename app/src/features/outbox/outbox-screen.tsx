import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../api';
import { useStrings } from '../../i18n';
import { Button, EmptyState, Notice, Screen } from '../../ui';
import { DraftCard } from './draft-card';
import { strings } from './strings';
import { useOutbox } from './use-outbox';

export function OutboxScreen(): ReactNode {
  const t = useStrings(strings);
  const { unsent, sent, forgetSent } = useOutbox();
  const isOnline = useIsOnline();
  const drafts = [...unsent, ...sent];
  return (
    <Screen
      title={t.outbox}
      footer={sent.length > 0 && <Button look="secondary" label={t.forgetSent} onPress={forgetSent} />}
    >
      {!isOnline && <Notice tone="neutral" icon={WifiOff} message={t.sendsByItself} />}
      {drafts.map((draft) => (
        <DraftCard key={draft.edition} draft={draft} />
      ))}
      {drafts.length === 0 && <EmptyState icon={CloudUpload} title={t.allSent} hint={t.emptyHint} />}
    </Screen>
  );
}
