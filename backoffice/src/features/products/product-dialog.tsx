import { productRow, type ListedProduct, type ProductRow } from '@iol/contract';
import { MultiSelect, SimpleGrid, Switch, Text, TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { useWrite } from '../../api';
import { useStrings, useWords } from '../../i18n';
import { Choice, FormDialog, useForm } from '../../ui';
import { strings } from './strings';

interface Props {
  injectors: ListedProduct[];
  /** The product to change. */
  product?: ListedProduct;
  /** The lens whose model a new power belongs to. */
  sibling?: ListedProduct;
  onClose(): void;
}

const noLensFields = { dioptre: null, cylinder: null, preloaded: false, injectors: [] };

/** Drops what was typed into fields that are now hidden. */
function asShown(row: ProductRow): ProductRow {
  if (row.kind === 'injector') return { ...row, ...noLensFields };
  return row.preloaded ? { ...row, injectors: [] } : row;
}

export function ProductDialog({ injectors, product, sibling, onClose }: Props): ReactNode {
  const t = useStrings(strings);
  const words = useWords();
  const create = useWrite('createProduct');
  const edit = useWrite('editProduct');
  const { kind = 'lens', model = '', preloaded = false, injectorIds } = product ?? sibling ?? {};
  const { gtin = '', dioptre = null, cylinder = null } = product ?? {};
  const form = useForm(productRow, {
    gtin,
    kind,
    model,
    dioptre: dioptre && dioptre.replace('.', ','),
    cylinder: cylinder && cylinder.replace('.', ','),
    preloaded,
    injectors: injectors.filter(({ id }) => injectorIds?.includes(id)).map((injector) => injector.gtin),
  });
  const submit = form.onSubmit((row) =>
    product ? edit.run({ ...asShown(row), id: product.id }, onClose) : create.run(asShown(row), onClose),
  );
  const offered = injectors
    .filter(({ id, status }) => status === 'active' || injectorIds?.includes(id))
    .map((injector) => ({ value: injector.gtin, label: `${injector.model} (${injector.gtin})` }));

  return (
    <FormDialog
      title={product ? t.edit : t.create}
      attempt={product ? edit : create}
      onSubmit={submit}
      onClose={onClose}
    >
      <TextInput
        data-autofocus={!product || undefined}
        inputMode="numeric"
        label={t.gtin}
        readOnly={Boolean(product)}
        variant={product && 'filled'}
        {...form.getInputProps('gtin')}
      />
      <Choice label={t.kind} options={words.productKind} {...form.getInputProps('kind')} />
      <TextInput label={t.model} {...form.getInputProps('model')} />
      {form.values.kind === 'lens' && (
        <>
          <SimpleGrid cols={{ base: 1, xs: 2 }}>
            {(['dioptre', 'cylinder'] as const).map((power) => (
              <TextInput
                key={power}
                label={t[power]}
                rightSection="D"
                error={form.errors[power]}
                value={form.values[power] ?? ''}
                onChange={({ target }) => form.setFieldValue(power, target.value || null)}
              />
            ))}
          </SimpleGrid>
          <Switch label={t.preloaded} {...form.getInputProps('preloaded', { type: 'checkbox' })} />
          {!form.values.preloaded && (
            <MultiSelect
              searchable
              label={t.injectors}
              data={offered}
              nothingFoundMessage={t.noInjectors}
              {...form.getInputProps('injectors')}
            />
          )}
        </>
      )}
      <Text size="sm" c="dimmed">
        {t.fixedOnceUsed}
      </Text>
    </FormDialog>
  );
}
