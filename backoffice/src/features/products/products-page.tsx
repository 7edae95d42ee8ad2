import type { ListedInjector, ListedProduct } from '@iol/contract';
import { describePower, describeProduct } from '@iol/domain';
import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';
import { usePages, useRead } from '../../api';
import { useCommonStrings, useStrings, useWords } from '../../i18n';
import { ActionButton, Choice, DataTable, DialogButton, Loaded, Page, SearchInput, useFilters } from '../../ui';
import { ProductDialog } from './product-dialog';
import { strings } from './strings';

function ProductActions({ product, injectors }: { product: ListedProduct; injectors: ListedInjector[] }): ReactNode {
  const t = useStrings(strings);
  const common = useCommonStrings();
  const input = { id: product.id };
  if (product.status === 'retired') {
    return (
      <>
        <Badge color="gray">{t.statuses.retired}</Badge>
        <ActionButton label={t.restore} route="restoreProduct" input={input} />
      </>
    );
  }
  const stranded = injectors.find(({ id }) => id === product.id)?.onlyOneFor.join(', ');
  const consequence = t.retireConsequence(describeProduct(product));
  return (
    <>
      {product.kind === 'lens' && (
        <DialogButton label={t.anotherPower}>
          {(close) => <ProductDialog injectors={injectors} sibling={product} onClose={close} />}
        </DialogButton>
      )}
      <DialogButton label={common.edit}>
        {(close) => <ProductDialog injectors={injectors} product={product} onClose={close} />}
      </DialogButton>
      <ActionButton
        danger
        label={t.retire}
        route="retireProduct"
        input={input}
        consequence={stranded ? `${consequence} ${t.onlyInjector(stranded)}` : consequence}
      />
    </>
  );
}

export function ProductsPage(): ReactNode {
  const t = useStrings(strings);
  const common = useCommonStrings();
  const words = useWords();
  const { filter, field } = useFilters('listProducts');
  const products = usePages('listProducts', filter);
  const filters = (
    <>
      <SearchInput label={t.search} {...field('search')} />
      <Choice filter label={t.kind} options={words.productKind} {...field('kind')} />
      <Choice filter label={common.status} options={t.statuses} {...field('status')} />
    </>
  );
  const allInjectors = useRead('listInjectors', {});
  const injectors = allInjectors.data?.items ?? [];
  const create = (
    <DialogButton main disabled={!allInjectors.data} label={t.create}>
      {(close) => <ProductDialog injectors={injectors} onClose={close} />}
    </DialogButton>
  );
  return (
    <Page title={t.title} description={t.description} filters={filters} actions={create}>
      <Loaded read={allInjectors}>
        {() => (
          <DataTable
            read={products}
            empty={Object.values(filter).some(Boolean) ? t.noMatch : t.empty}
            columns={[
              { title: t.model, cell: ({ model }) => <b>{model}</b> },
              { title: t.kind, cell: ({ kind }) => words.productKind[kind] },
              { title: t.power, cell: (product) => describePower(product) },
              { title: t.gtin, cell: ({ gtin }) => gtin },
              {
                title: t.injectors,
                cell: ({ preloaded, injectorIds }) =>
                  preloaded
                    ? t.preloaded
                    : injectors.flatMap(({ id, model }) => (injectorIds.includes(id) ? model : [])).join(', '),
              },
            ]}
            actions={(product) => <ProductActions product={product} injectors={injectors} />}
          />
        )}
      </Loaded>
    </Page>
  );
}
