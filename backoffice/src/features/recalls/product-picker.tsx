import { describeProduct } from '@iol/domain';
import { MultiSelect, SimpleGrid } from '@mantine/core';
import type { ReactNode } from 'react';
import { useRead } from '../../api';
import { useStrings } from '../../i18n';
import { Loaded } from '../../ui';
import { strings } from './strings';

interface Props {
  gtins: string[];
  error: ReactNode;
  onChange(gtins: string[]): void;
}

/** Two views of one list of GTINs: a model shows as whole when all its products are in it. */
export function ProductPicker({ gtins, error, onChange }: Props): ReactNode {
  const t = useStrings(strings);
  const chosen = new Set(gtins);
  return (
    <Loaded read={useRead('listRecallableProducts', {})}>
      {({ items }) => {
        const gtinsOf = (names: string[]): string[] =>
          items.filter(({ model }) => names.includes(model)).map(({ gtin }) => gtin);
        const models = [...new Set(items.map(({ model }) => model))];
        const whole = models.filter((model) => gtinsOf([model]).every((gtin) => chosen.has(gtin)));
        const others = items.filter(({ model }) => !whole.includes(model));
        const singles = others.map(({ gtin }) => gtin).filter((gtin) => chosen.has(gtin));
        return (
          <SimpleGrid cols={{ base: 1, xs: 2 }}>
            <MultiSelect
              searchable
              label={t.models}
              data={models}
              value={whole}
              error={error}
              onChange={(names) => onChange([...gtinsOf(names), ...singles])}
            />
            <MultiSelect
              searchable
              limit={100}
              label={t.products}
              data={others.map((product) => ({
                value: product.gtin,
                label: `${describeProduct(product)} · ${product.gtin}`,
              }))}
              value={singles}
              onChange={(picked) => onChange([...gtinsOf(whole), ...picked])}
            />
          </SimpleGrid>
        );
      }}
    </Loaded>
  );
}
