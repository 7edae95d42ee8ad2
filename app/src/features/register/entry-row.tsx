import type { RegisterEntry } from '@iol/contract';
import { describeProduct, formatInstant, nameUnit, type RegisterState } from '@iol/domain';
import type { ReactNode } from 'react';
import { useClient } from '../../api';
import { useLanguage, useStrings } from '../../i18n';
import { Badge, Card, SplitRow, Text, useAppNavigation, usePatientText, type Tone } from '../../ui';
import { strings } from './strings';

const tones: Record<Exclude<RegisterState, 'implanted'>, Tone> = {
  reported: 'amber',
  explanted: 'neutral',
  void: 'red',
};

export function EntryRow({
  entry: { id, implantedAt, state, surgery, lens, lensCode },
}: {
  entry: RegisterEntry;
}): ReactNode {
  const t = useStrings(strings);
  const language = useLanguage();
  const navigation = useAppNavigation();
  const identity = lens.serial || lens.lot ? nameUnit(lens, language) : lensCode;
  return (
    <Card gap="hair" onPress={() => navigation.navigate('RegisterEntry', { id })}>
      <SplitRow end={state !== 'implanted' && <Badge tone={tones[state]} label={t.state[state]} />}>
        <Text variant="strong">{usePatientText()(surgery)}</Text>
      </SplitRow>
      <Text>{lens.product ? describeProduct(lens.product) : t.unknownLens}</Text>
      <Text variant="caption">
        {[formatInstant(implantedAt, useClient().timeZone), identity].filter(Boolean).join(' · ')}
      </Text>
    </Card>
  );
}
