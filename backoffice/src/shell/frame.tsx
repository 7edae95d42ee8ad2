import { AppShell, Burger, Button, Group, NavLink, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { lazy, Suspense, type ReactNode } from 'react';
import { Link, Route, Routes, useLocation } from 'react-router';
import { useRead, useSession, useWrite } from '../api';
import { useCommonStrings, useWords } from '../i18n';
import { FailureAlert, LanguageSwitch, Loaded } from '../ui';
import { features } from './features';
import { Recoverable } from './recoverable';

const pages = features
  .flatMap((feature) => feature.pages)
  .map((page) => ({ ...page, Component: lazy(async () => ({ default: await page.load() })) }));

function Pages(): ReactNode {
  return (
    <Recoverable>
      <Suspense>
        <Routes>
          {pages.map(({ path, Component }) => (
            <Route key={path} path={path} Component={Component} />
          ))}
          <Route path="*" element={<FailureAlert failure={{ code: 'not_found' }} />} />
        </Routes>
      </Suspense>
    </Recoverable>
  );
}

export function Frame(): ReactNode {
  const t = useCommonStrings();
  const { language, forget } = useSession();
  const me = useRead('getMe', {});
  const signOut = useWrite('signOut');
  const section = `/${useLocation().pathname.split('/')[1]}`;
  const [isMenuOpen, { toggle, close }] = useDisclosure();

  return (
    <AppShell
      header={{ height: 56 }}
      navbar={{ width: 230, breakpoint: 'sm', collapsed: { mobile: !isMenuOpen } }}
      padding="lg"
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
      <AppShell.Navbar p="xs" aria-label={t.menu} style={{ overflowY: 'auto' }}>
        <AppShell.Section grow>
          {me.data?.isAdministrator &&
            pages.map(
              ({ path, menu }) =>
                menu && (
                  <NavLink
                    key={path}
                    component={Link}
                    to={path}
                    bdrs="md"
                    active={path === section}
                    label={menu.title(language)}
                    leftSection={<menu.icon size={18} />}
                    onClick={close}
                  />
                ),
            )}
        </AppShell.Section>
        <Button variant="subtle" flex="none" loading={signOut.isPending} onClick={() => signOut.run({}, forget)}>
          {t.signOut}
        </Button>
      </AppShell.Navbar>
      <AppShell.Main bg="var(--page)">
        <FailureAlert failure={signOut.failure} />
        <Loaded read={me}>
          {({ isAdministrator }) => (isAdministrator ? <Pages /> : <FailureAlert failure={{ code: 'no_access' }} />)}
        </Loaded>
      </AppShell.Main>
    </AppShell>
  );
}
