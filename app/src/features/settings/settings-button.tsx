import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n';
import { IconButton, useAppNavigation } from '../../ui';
import { strings } from './strings';

export function SettingsButton(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <IconButton icon={Settings} label={useStrings(strings).title} onPress={() => navigation.navigate('Settings')} />
  );
}
