import { registerWords } from '@iol/domain';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n';
import { Button, DocumentButton, useAppNavigation } from '../../ui';

export function RegisterButton({ iconOnly }: { iconOnly?: boolean }): ReactNode {
  const navigation = useAppNavigation();
  const { title } = useStrings(registerWords);
  return (
    <Button
      iconOnly={iconOnly}
      look="plain"
      icon={BookOpenText}
      label={title}
      onPress={() => navigation.navigate('Register')}
    />
  );
}

export function RecordPdfButton({ id, look }: { id: string; look: 'primary' | 'secondary' }): ReactNode {
  const label = `${useStrings(registerWords).record} (PDF)`;
  return <DocumentButton name="getImplantRecordPdf" input={{ id }} look={look} icon={QrCode} label={label} />;
}
