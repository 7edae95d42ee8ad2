import { MAX_ORDER_QTY, type Address, type CatalogueEntry, type Input } from '@iol/contract';
import { describeAddress } from '@iol/domain';
import type { ReactNode } from 'react';
import { useToday } from '../../api';
import { useStrings, useWords } from '../../i18n';
import { DayField, FailureNotice, Notice, SelectField, Stepper, type Form } from '../../ui';
import { strings } from './strings';

interface Props {
  form: Form<Input<'requestLens'>, unknown>;
  lens: CatalogueEntry | undefined;
  injectors: CatalogueEntry[];
  addresses: Address[];
}

export function DeliveryFields({ form, lens, injectors, addresses }: Props): ReactNode {
  const t = useStrings(strings);
  const words = useWords();
  return (
    <>
      {lens?.preloaded && <Notice message={t.preloaded} />}
      {injectors.length > 0 && (
        <SelectField
          label={words.productKind.injector}
          options={[
            ...injectors.map(({ id, model, available }) => ({ value: id, label: model, badge: t.onShelf(available) })),
            { value: '', label: t.noInjector },
          ]}
          value={form.values.injectorProductId ?? ''}
          onChange={(id) => form.set({ injectorProductId: id || undefined })}
        />
      )}
      <Stepper label={t.quantity} max={MAX_ORDER_QTY} {...form.field('qty')} />
      <DayField label={t.deliveryDate} earliest={useToday()} {...form.field('deliveryDate')} />
      {addresses.length === 0 ? (
        <FailureNotice failure={{ code: 'shipping_address_required' }} />
      ) : (
        <SelectField
          label={t.address}
          options={addresses.map((address) => ({ value: address.id, label: describeAddress(address) }))}
          {...form.field('addressId')}
        />
      )}
    </>
  );
}
