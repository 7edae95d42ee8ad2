import { checkAccess, spellDay, type Permission } from '@iol/domain';
import { use, type ReactNode } from 'react';
import { useClient, useFreshProfile, useToday } from '../../api';
import { useLanguage } from '../../i18n';
import { FeaturesContext, LanguageSwitch, Screen } from '../../ui';
import { SettingsButton } from '../settings';
import { Menu } from './menu';

export function HomeScreen(): ReactNode {
  const client = useClient();
  const features = use(FeaturesContext);
  const isAllowed = (part?: { permission: Permission }): boolean =>
    Boolean(part && !checkAccess(part.permission, client));
  const cards = features.flatMap(({ homeCard }) => homeCard ?? []).filter(isAllowed);

  return (
    <Screen
      isRoot
      overline={spellDay(useToday(), useLanguage())}
      title={client.clientName}
      read={useFreshProfile()}
      actions={
        <>
          <LanguageSwitch />
          <SettingsButton />
        </>
      }
    >
      {cards.map(({ Component, canWait }, index) => !canWait && <Component key={index} />)}
      <Menu tiles={features.flatMap(({ tile, screens }) => (tile && isAllowed(screens[tile.screen]) ? tile : []))} />
      {cards.map(({ Component, canWait }, index) => canWait && <Component key={index} />)}
    </Screen>
  );
}
