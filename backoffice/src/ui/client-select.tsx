import { Select, type SelectProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { useRead } from '../api';
import { useCommonStrings } from '../i18n';
import { useFilterLook } from './use-filter-look';

interface Props extends Pick<SelectProps, 'label' | 'error' | 'disabled'> {
  value?: string;
  onChange(clientId: string | undefined): void;
}

/** A form's field when it has a label, and otherwise a list's filter. */
export function ClientSelect({ value, onChange, ...field }: Props): ReactNode {
  const asFilter = { ...useFilterLook(useCommonStrings().client), w: 240 };
  const clients = useRead('listClients', {}).data?.items ?? [];
  return (
    <Select
      {...field}
      {...(!field.label && asFilter)}
      searchable
      limit={50}
      data={clients.map(({ id, code, name }) => ({ value: id, label: `${name} (${code})` }))}
      value={value ?? null}
      onChange={(id) => onChange(id ?? undefined)}
    />
  );
}
