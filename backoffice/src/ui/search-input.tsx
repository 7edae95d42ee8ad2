import { TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { Search } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import type { Field } from './use-filters';

export function SearchInput({ label, value = '', onChange }: Field<string> & { label: string }): ReactNode {
  // What is typed runs ahead of the search for as long as the field has the focus.
  const [typed, setTyped] = useState<string>();
  const search = useDebouncedCallback(onChange, 200);
  return (
    <TextInput
      type="search"
      w={270}
      maw="100%"
      maxLength={48}
      aria-label={label}
      placeholder={label}
      leftSection={<Search />}
      value={typed ?? value}
      onChange={({ target }) => {
        setTyped(target.value);
        search(target.value.trim() || undefined);
      }}
      onBlur={() => {
        search.flush();
        setTyped(undefined);
      }}
    />
  );
}
