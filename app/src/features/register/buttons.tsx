import { registerWords } from '@iol/domain';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n';
import { Button, DocumentButton, IconButton, useAppNavigation } from '../../ui';

export function RegisterButton({ iconOnly }: { iconOnly?: boolean }): ReactNode {
  const navigation = useAppNavigation();
  const { title } = useStrings(registerWords);
  const Shown = iconOnly ? IconButton : Button;
  return <Shown look="plain" icon={BookOpenText} label={title} onPress={() => navigation.navigate('Register')} />;
}

export function RecordPdfButton({ id, look }: { id: string; look: 'primary' | 'secondary' }): ReactNode {
  const label = `${useStrings(registerWords).record} (PDF)`;
  return <DocumentButton name="getImplantRecordPdf" input={{ id }} look={look} icon={QrCode} label={label} />;
}
