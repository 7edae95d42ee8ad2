import { translations } from '@iol/domain';
import { Box, NavLink, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { NavLink as RouteLink } from 'react-router';
import { useLanguage } from '../i18n';
import { featureGroups } from './features';

type Group = keyof typeof featureGroups;

const titles = translations<Record<Group, string>>({
  es: { work: 'Día a día', stock: 'Depósito', setUp: 'Configuración', data: 'Datos' },
  pt: { work: 'Dia a dia', stock: 'Consignação', setUp: 'Configuração', data: 'Dados' },
});

export function SideMenu({ onChoose }: { onChoose(): void }): ReactNode {
  const language = useLanguage();
  return (Object.keys(featureGroups) as Group[]).map((group) => (
    <Box key={group} role="group" aria-labelledby={`menu-${group}`} mb={6}>
      <Text id={`menu-${group}`} size="xs" fw={600} c="dimmed" px="sm" py={2}>
        {titles[language][group]}
      </Text>
      {featureGroups[group]
        .flatMap(({ pages }) => pages)
        .map(
          ({ path, menu }) =>
            menu && (
              <NavLink
                key={path}
                component={RouteLink}
                to={path}
                bdrs="md"
                py={0}
                mih={{ base: 48, sm: 28 }}
                label={menu.title(language)}
                leftSection={<menu.icon />}
                onClick={onChoose}
              />
            ),
        )}
    </Box>
  ));
}
