import { recallWords } from '@iol/domain';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useRead } from '../../api';
import { useStrings } from '../../i18n';
import { EmptyState, Loaded, Screen } from '../../ui';
import { RecallBanner } from './recall-banner';
import { strings } from './strings';

export function RecallsScreen(): ReactNode {
  const t = useStrings(strings);
  const notices = useRead('listRecallNotices', {});
  return (
    <Screen title={useStrings(recallWords).title} read={notices}>
      <Loaded read={notices}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon={ShieldCheck} title={t.none} hint={t.noneHint} />
          ) : (
            items.map((notice) => <RecallBanner key={notice.id} notice={notice} />)
          )
        }
      </Loaded>
    </Screen>
  );
}
