import { formatInstant, glimpse } from '@iol/domain';
import type { ReactNode } from 'react';
import { useClient, useIsOnline, useToday } from '../../api';
import { useCommonStrings, useStrings } from '../../i18n';
import { ListCard, ListRow, Notice, Stack, usePatientText } from '../../ui';
import type { KeptScan } from './scan-flow';
import { strings } from './strings';
import { useGlimpseText } from './use-glimpse-text';

function KeptScanRow({ kept: { lens, sent }, onPress }: { kept: KeptScan; onPress(): void }): ReactNode {
  const t = useStrings(strings);
  const { text, serial } = glimpse(lens.input.code, [], useToday());
  const { label } = useGlimpseText()({ text, serial });
  const summary = `${label} · ${formatInstant(lens.at, useClient().timeZone)}`;
  return (
    <ListRow
      title={usePatientText()(lens.surgery)}
      subtitle={sent ? `${summary}\n${t.unanswered}` : summary}
      onPress={onPress}
    />
  );
}

export function KeptScanList({ scans, onOpen }: { scans: KeptScan[]; onOpen(kept: KeptScan): void }): ReactNode {
  const t = useStrings(strings);
  const common = useCommonStrings();
  const isOnline = useIsOnline();
  if (scans.length === 0) return null;
  return (
    <Stack gap="s">
      <Notice
        tone="amber"
        message={`${t.unconfirmed(scans.length)}. ${isOnline ? t.tapToReview : common.connectionNeeded}.`}
      />
      <ListCard>
        {scans.map((kept) => (
          <KeptScanRow key={kept.id} kept={kept} onPress={() => onOpen(kept)} />
        ))}
      </ListCard>
    </Stack>
  );
}
