import { canMove, describeProduct, nameUnit, type ProductKind } from '@iol/domain';
import { Radio, Stack, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useRead } from '../../api';
import { useLanguage, useStrings, useWords } from '../../i18n';
import { Loaded, SearchInput } from '../../ui';
import { strings } from './strings';

const MAX_OFFERED = 6;

interface Props {
  kind: ProductKind;
  value?: string | null;
  onChange(id: string | null): void;
}

/** Finds, among every client's units, the one that a clinic's scan could not. */
export function UnitSelect({ kind, value = null, onChange }: Props): ReactNode {
  const t = useStrings(strings);
  const words = useWords();
  const language = useLanguage();
  const [search, setSearch] = useState<string>();
  const read = useRead('listStock', search ? { search } : null);
  const units = (read.data?.items ?? []).filter(
    ({ product, status }) => product.kind === kind && canMove('reported', status, 'implanted'),
  );

  function searchAgain(text: string | undefined): void {
    onChange(null);
    setSearch(text);
  }

  const choices = units
    .slice(0, MAX_OFFERED)
    .map((unit) => (
      <Radio
        key={unit.id}
        value={unit.id}
        label={`${describeProduct(unit.product)} · ${nameUnit(unit, language)}`}
        description={`${unit.clientName} · ${words.unitStatus[unit.status]}`}
      />
    ));
  return (
    <Radio.Group label={t.unitOf[kind]} description={t.searchHint} value={value} onChange={onChange}>
      <Stack gap="xs" mt="xs">
        <SearchInput label={t.search} value={search} onChange={searchAgain} />
        {search && (
          <Loaded read={read}>{() => (units.length > 0 ? choices : <Text size="sm">{t.noMatch}</Text>)}</Loaded>
        )}
      </Stack>
    </Radio.Group>
  );
}
