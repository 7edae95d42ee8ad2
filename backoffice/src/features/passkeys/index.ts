import { passkeyWords } from '@iol/domain';
import { ScanFace } from 'lucide-react';
import type { Feature } from '../../ui';
import { PasskeysPage } from './passkeys-page';

export const passkeys: Feature = {
  pages: [
    {
      path: '/passkeys',
      menu: { icon: ScanFace, title: (language) => passkeyWords[language].title },
      Component: PasskeysPage,
    },
  ],
};

export { PasskeyButton } from './passkey-button';
