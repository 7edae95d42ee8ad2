import { AppShell, Burger, Button, Group, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { Route, Routes } from 'react-router';
import { useRead, useSession, useWrite } from '../api';
import { useCommonStrings, useWords } from '../i18n';
import { FailureAlert, LanguageSwitch, Loaded, NotFound } from '../ui';
import { features } from './features';
import { Recoverable } from './recoverable';
import { SideMenu } from './side-menu';

const pages = features.flatMap((feature) => feature.pages);

function Pages(): ReactNode {
  return (
    <Recoverable>
      <Routes>
        {pages.map(({ path, Component }) => (
          <Route key={path} path={path} Component={Component} />
        ))}
        <Route path="*" element={<NotFound />} />
      </Routes>
    </Recoverable>
  );
}

export function Frame(): ReactNode {
  const t = useCommonStrings();
  const { forget } = useSession();
  const me = useRead('getMe', {});
  const signOut = useWrite('signOut');
  const [isMenuOpen, { toggle, close }] = useDisclosure();

  return (
    <AppShell
      transitionDuration={0}
      header={{ height: 56 }}
      navbar={{ width: 230, breakpoint: 'sm', collapsed: { mobile: !isMenuOpen } }}
      padding={{ base: 'sm', sm: 'lg' }}
    >
      <AppShell.Header>
        <Group h="100%" px="md" wrap="nowrap">
          <Burger hiddenFrom="sm" size="sm" aria-label={t.menu} opened={isMenuOpen} onClick={toggle} />
          <Text fw={700} flex={1}>
            {useWords().appName}{' '}
            <Text span c="dimmed" visibleFrom="xs">
              · {t.title}
            </Text>
          </Text>
          <Text size="sm" visibleFrom="sm">
            {me.data?.fullName}
          </Text>
          <LanguageSwitch />
        </Group>
      </AppShell.Header>
      <AppShell.Navbar
        p="xs"
        visibleFrom={isMenuOpen ? undefined : 'sm'}
        aria-label={t.menu}
        style={{ overflowY: 'auto' }}
      >
        <AppShell.Section grow>{me.data?.isAdministrator && <SideMenu onChoose={close} />}</AppShell.Section>
        <Button
          variant="subtle"
          size="compact-sm"
          flex="none"
          loading={signOut.isPending}
          onClick={() => signOut.run({}, forget)}
        >
          {t.signOut}
        </Button>
      </AppShell.Navbar>
      <AppShell.Main bg="var(--page)">
        <FailureAlert failure={signOut.failure} />
        {/* Once a page is drawn, it shows a lost connection itself. */}
        <Loaded read={me.data ? { ...me, failure: undefined } : me}>
          {({ isAdministrator }) => (isAdministrator ? <Pages /> : <FailureAlert failure={{ code: 'no_access' }} />)}
        </Loaded>
      </AppShell.Main>
    </AppShell>
  );
}
