import { Select, type SelectProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { useCommonStrings } from '../i18n';
import { useFilterLook } from './use-filter-look';
import type { Field } from './use-filters';

interface Props<Value extends string>
  extends Field<Value>, Pick<SelectProps, 'error' | 'description' | 'placeholder' | 'searchable'> {
  label: string;
  /** Each value's words, in the order shown. */
  options: Record<Value, string>;
  /** A list's filter, which can be cleared. */
  filter?: boolean;
}

export function Choice<Value extends string>({
  label,
  options,
  filter,
  value,
  onChange,
  ...field
}: Props<Value>): ReactNode {
  const asFilter = { ...useFilterLook(label), w: 190 };
  return (
    <Select
      {...field}
      {...(filter ? asFilter : { label })}
      allowDeselect={false}
      nothingFoundMessage={useCommonStrings().noMatch}
      data={Object.entries<string>(options).map(([option, words]) => ({ value: option, label: words }))}
      value={value ?? null}
      onChange={(chosen) => onChange((chosen as Value | null) ?? undefined)}
    />
  );
}
