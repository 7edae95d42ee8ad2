import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { useClient } from '../../api';
import { useStrings } from '../../i18n';
import { Card, Fill, IconButton, Notice, Row, Text } from '../../ui';
import { strings } from './strings';

export function ContactTile(): ReactNode {
  const t = useStrings(strings);
  const { specialistPhone, specialistEmail } = useClient();
  const links = { call: `tel:${specialistPhone.replace(/[^+\d]/g, '')}`, write: `mailto:${specialistEmail}` };
  const [unopened, setUnopened] = useState<keyof typeof links>();

  function open(channel: keyof typeof links): void {
    setUnopened(undefined);
    // A ward's tablet often has neither a dialler nor a mail app.
    Linking.openURL(links[channel]).catch(() => setUnopened(channel));
  }

  return (
    <Card gap="xs">
      <Row wrap gap="s">
        <Fill minWidth={96}>
          <Text variant="strong">{t.contact}</Text>
          <Text variant="caption">{t.specialist}</Text>
        </Fill>
        <IconButton look="secondary" icon={Phone} label={t.call} onPress={() => open('call')} />
        <IconButton look="secondary" icon={Mail} label={t.write} onPress={() => open('write')} />
      </Row>
      <Text variant="caption" selectable>{`${specialistPhone}\n${specialistEmail}`}</Text>
      {unopened && <Notice tone="neutral" message={t.cannot[unopened]} />}
    </Card>
  );
}
