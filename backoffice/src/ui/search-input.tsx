import { TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { Search } from 'lucide-react';
import type { ReactNode } from 'react';

export function SearchInput({
  label,
  initial,
  onSearch,
}: {
  label: string;
  initial?: string;
  onSearch(text: string | undefined): void;
}): ReactNode {
  const search = useDebouncedCallback(onSearch, 200);
  return (
    <TextInput
      type="search"
      w={260}
      maw="100%"
      defaultValue={initial}
      maxLength={48}
      aria-label={label}
      placeholder={label}
      leftSection={<Search size={16} />}
      onChange={({ target }) => search(target.value.trim() || undefined)}
    />
  );
}
