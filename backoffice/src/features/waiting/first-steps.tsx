import { List, Paper } from '@mantine/core';
import type { ReactNode } from 'react';
import { useRead } from '../../api';
import { useStrings } from '../../i18n';
import { RecordLink, Section } from '../../ui';
import { strings } from './strings';

const places = { products: '/products', clients: '/clients', users: '/users', stock: '/imports?kind=stock' };

/** Shown until some clinic has stock. */
export function FirstSteps(): ReactNode {
  const t = useStrings(strings);
  if (useRead('listStock', {}).data?.items.length !== 0) return null;
  return (
    <Paper withBorder radius="lg" p="lg">
      <Section title={t.firstSteps}>
        <List type="ordered" spacing="xs">
          {(Object.keys(places) as (keyof typeof places)[]).map((step) => (
            <List.Item key={step}>
              <RecordLink to={places[step]}>{t.steps[step]}</RecordLink>
            </List.Item>
          ))}
        </List>
      </Section>
    </Paper>
  );
}
