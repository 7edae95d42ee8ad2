import { orderRoutes, type Address, type CatalogueEntry, type Surgery } from '@iol/contract';
import { dayIn, describeProduct, laterOf, planRoles, primaryOf } from '@iol/domain';
import type { ReactNode } from 'react';
import { useClient, useToday, useWrite } from '../../api';
import { useStrings } from '../../i18n';
import {
  Button,
  Card,
  FailureNotice,
  Field,
  LeaveGuard,
  Screen,
  Segmented,
  SurgeryHeadingText,
  useAppNavigation,
  useForm,
} from '../../ui';
import { DeliveryFields } from './delivery-fields';
import { LensPicker } from './lens-picker';
import { strings } from './strings';

interface Props {
  surgery: Surgery;
  catalogue: CatalogueEntry[];
  /** Absent when the client cannot order, and only takes from its shelf. */
  addresses: Address[] | undefined;
}

export function RequestLensForm({ surgery, catalogue, addresses }: Props): ReactNode {
  const t = useStrings(strings);
  const navigation = useAppNavigation();
  const order = useWrite('requestLens');
  const reserve = useWrite('takeFromShelf');
  const form = useForm(orderRoutes.requestLens.input, {
    surgeryId: surgery.id,
    productId: '',
    qty: 1,
    deliveryDate: laterOf(dayIn(surgery.startsAt, useClient().timeZone), useToday()),
    addressId: addresses?.find(({ isDefault }) => isDefault)?.id,
  });

  const productOf = (id: string | undefined): CatalogueEntry | undefined =>
    catalogue.find((product) => product.id === id);
  const injectorsOf = (id: string | undefined): CatalogueEntry[] =>
    productOf(id)?.injectorIds.flatMap((each) => productOf(each) ?? []) ?? [];
  const lens = productOf(form.values.productId);
  const primary = primaryOf(surgery.plan);

  const sendBy = (write: typeof order | typeof reserve): (() => unknown) =>
    form.submit(async (input) => {
      if ((await write.run({ ...input, surgeryId: surgery.id })).ok) navigation.popTo('Surgery', { id: surgery.id });
    });

  const footer = (
    <>
      <FailureNotice failure={order.failure ?? reserve.failure} />
      {lens && (lens.available > 0 || !addresses) && (
        <Button
          look="secondary"
          label={t.takeFromShelf(lens.available)}
          busy={reserve.isPending}
          onPress={sendBy(reserve)}
        />
      )}
      {addresses && <Button label={t.submit} busy={order.isPending} onPress={sendBy(order)} />}
    </>
  );
  return (
    <Screen title={t.requestLens} footer={footer}>
      <Card>
        <SurgeryHeadingText surgery={surgery} />
        {primary && (
          <Field label={t.planRoleQuestion(describeProduct(primary.product))}>
            <Segmented
              label={t.requestLens}
              options={planRoles.map((value) => ({ value, label: t.planRole[value] }))}
              {...form.field('planRole')}
            />
          </Field>
        )}
      </Card>
      <LensPicker
        catalogue={catalogue}
        {...form.field('productId')}
        onChange={(productId) => form.set({ productId, injectorProductId: injectorsOf(productId)[0]?.id })}
      />
      {addresses && <DeliveryFields form={form} lens={lens} injectors={injectorsOf(lens?.id)} addresses={addresses} />}
      <LeaveGuard when={form.isDirty} />
    </Screen>
  );
}
