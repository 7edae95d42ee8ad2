import { Select, type SelectProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { useCommonStrings } from '../i18n';

interface Props<Value extends string> extends Pick<SelectProps, 'error' | 'description' | 'placeholder'> {
  label: string;
  /** Each value's words, in the order shown. */
  options: Record<Value, string>;
  /** A list's filter, which can be cleared. */
  filter?: boolean;
  value?: Value;
  onChange(value: Value | undefined): void;
}

export function Choice<Value extends string>({
  label,
  options,
  filter,
  value,
  onChange,
  ...field
}: Props<Value>): ReactNode {
  const clearButtonProps = { 'aria-label': useCommonStrings().clear };
  return (
    <Select
      {...field}
      {...(filter ? { w: 220, placeholder: label, 'aria-label': label, clearable: true, clearButtonProps } : { label })}
      allowDeselect={false}
      data={Object.entries<string>(options).map(([option, words]) => ({ value: option, label: words }))}
      value={value ?? null}
      onChange={(chosen) => onChange((chosen as Value | null) ?? undefined)}
    />
  );
}
