import type { ImplantUsage } from '@iol/contract';
import { describeKnownLens, formatInstant } from '@iol/domain';
import type { ReactNode } from 'react';
import { useClient } from '../../api';
import { useLanguage, useStrings } from '../../i18n';
import { Badge, Button, Card, Row, SplitRow, Stack, Text, useAppNavigation, type Tone } from '../../ui';
import { strings } from './strings';

export function useLensText(): (implant: ImplantUsage) => { title: string; label: string } {
  const language = useLanguage();
  return ({ lens }) => describeKnownLens(lens, language);
}

export function useSignature(): (at: string, by: string | null) => string {
  const { timeZone } = useClient();
  return (at, by) => [formatInstant(at, timeZone), by].filter(Boolean).join(' · ');
}

interface Props {
  title: string;
  label: string;
  signature: string;
  status: { label: string; tone: Tone };
  note: ImplantUsage['note'];
  correction: { label: string; onPress(): void } | false;
  children: ReactNode;
}

export function UsageCard({ title, label, signature, status, note, correction, children }: Props): ReactNode {
  const t = useStrings(strings);
  const navigation = useAppNavigation();
  return (
    <Card gap="s">
      <Stack gap="hair">
        <SplitRow end={<Badge {...status} />}>
          <Text variant="heading">{title}</Text>
        </SplitRow>
        <Text variant="caption">{`${label}\n${signature}`.trim()}</Text>
      </Stack>
      {children}
      {(note ?? correction) && (
        <Row wrap gap="s">
          {correction && <Button look="secondary" {...correction} />}
          {note && (
            <Button
              look="plain"
              label={t.seeNote(note.number)}
              onPress={() => navigation.navigate('DeliveryNote', { id: note.id })}
            />
          )}
        </Row>
      )}
    </Card>
  );
}
