import { permissions, words } from '@iol/domain';
import UserRound from 'lucide-react-native/icons/user-round';
import { useStrings } from '../../i18n';
import type { Feature } from '../../ui';
import { strings } from './strings';

declare module '../../ui/navigation' {
  interface Screens {
    Profile: undefined;
    EditProfile: undefined;
    NewAddress: undefined;
    EditAddress: { id: string };
  }
}

export const profile: Feature = {
  screens: {
    Profile: {
      path: 'profile',
      permission: permissions.profile,
      load: async () => (await import('./profile-screen')).ProfileScreen,
    },
    EditProfile: {
      path: 'profile/edit',
      permission: permissions.profile,
      load: async () => (await import('./edit-profile-screen')).EditProfileScreen,
    },
    NewAddress: {
      path: 'profile/addresses/new',
      permission: permissions.editAddresses,
      load: async () => (await import('./new-address-screen')).NewAddressScreen,
    },
    EditAddress: {
      path: 'profile/addresses/:id',
      permission: permissions.editAddresses,
      load: async () => (await import('./edit-address-screen')).EditAddressScreen,
    },
  },
  tile: {
    screen: 'Profile',
    icon: UserRound,
    title: (language) => words[language].module.profile,
    useSummary: () => useStrings(strings).summary,
  },
};
