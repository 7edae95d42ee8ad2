import { passkeyWords } from '@iol/domain';
import { ScanFace } from 'lucide-react';
import type { Feature } from '../../ui';

export const passkeys: Feature = {
  pages: [
    {
      path: '/passkeys',
      menu: { icon: ScanFace, title: (language) => passkeyWords[language].title },
      load: async () => (await import('./passkeys-page')).PasskeysPage,
    },
  ],
};

export { PasskeyButton } from './passkey-button';
