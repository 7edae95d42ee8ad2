import { describeFailure } from '@iol/contract';
import { Select, type OptionsFilter, type SelectProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { useRead } from '../api';
import { useCommonStrings, useLanguage } from '../i18n';
import { useFilterLook } from './use-filter-look';
import type { Field } from './use-filters';

type Props = Field<string> & Pick<SelectProps, 'label' | 'error' | 'readOnly'>;

const plain = (text: string): string => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

const ignoringAccents: OptionsFilter = ({ options, search, limit }) =>
  options.filter((option) => 'label' in option && plain(option.label).includes(plain(search.trim()))).slice(0, limit);

/** A form's field when it has a label, and otherwise a list's filter. */
export function ClientSelect({ value, onChange, ...field }: Props): ReactNode {
  const [t, language] = [useCommonStrings(), useLanguage()];
  const asFilter = { ...useFilterLook(t.client), w: 240 };
  const { data, failure } = useRead('listClients', {});
  const whyNone = failure ? describeFailure(failure, language) : t.loading;
  return (
    <Select
      {...field}
      {...(!field.label && asFilter)}
      searchable
      variant={field.readOnly ? 'filled' : undefined}
      filter={ignoringAccents}
      limit={50}
      allowDeselect={false}
      nothingFoundMessage={data ? t.noMatch : whyNone}
      data={data?.items.map(({ id, code, name }) => ({ value: id, label: `${name} (${code})` }))}
      value={value ?? null}
      onChange={(id) => onChange(id ?? undefined)}
    />
  );
}
