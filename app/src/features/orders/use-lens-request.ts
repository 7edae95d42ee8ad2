import {
  orderRoutes,
  planRefusals,
  saying,
  type Address,
  type CatalogueEntry,
  type Failure,
  type Input,
  type Output,
  type PlanLine,
  type Surgery,
} from '@iol/contract';
import { dayIn, laterOf, plusDays, primaryOf, type Product } from '@iol/domain';
import { useState } from 'react';
import { newId, useClient, useToday, useWrite } from '../../api';
import { useAppNavigation, useForm, type Form } from '../../ui';
import { draftedPrimary, useDraftToEdit, useOutbox, useSendOrKeep } from '../outbox';

export interface LensPurpose {
  surgery?: Surgery;
  /** A lens that is already planned, and only needs a unit. */
  planLineId?: string;
  draftId?: string;
}

export interface LensRequestProps extends LensPurpose {
  catalogue: Output<'listCatalogue'>;
  /** Absent when the client cannot order, and only takes from its shelf. */
  addresses: Address[] | undefined;
}

interface LensRequest extends Record<'order' | 'reserve', { busy: boolean; onPress(): unknown }> {
  form: Form<Input<'requestLens'>, unknown>;
  line: PlanLine | undefined;
  primary: Product | undefined;
  lens: CatalogueEntry | undefined;
  injectors: CatalogueEntry[];
  chooseLens(productId: string): void;
  failure: Failure | undefined;
}

const orderForm = orderRoutes.requestLens.input;
// The server would refuse it too, but a draft would hear of that only on reconnecting.
const secondLensForm = orderForm.refine(
  ({ planRole }) => planRole,
  saying(planRefusals.plan_role_required, 'planRole'),
);

/** The primary lens that the surgery will have once the drafts ahead of this one are sent. */
function usePrimaryBefore(draftId: string, surgery: Surgery | undefined): Product | undefined {
  const { unsent } = useOutbox();
  if (!surgery) return undefined;
  const place = unsent.findIndex(({ id }) => id === draftId);
  const ahead = place < 0 ? unsent : unsent.slice(0, place);
  return (draftedPrimary(surgery.id, ahead) ?? primaryOf(surgery.plan))?.product;
}

export function useLensRequest({ surgery, planLineId, draftId, catalogue, addresses }: LensRequestProps): LensRequest {
  const navigation = useAppNavigation();
  const { timeZone } = useClient();
  const today = useToday();
  const draft = useDraftToEdit('order', draftId);
  const [id] = useState(() => draft?.id ?? newId());
  const order = useSendOrKeep();
  const reserve = useWrite('takeFromShelf');

  const productOf = (productId?: string): CatalogueEntry | undefined =>
    catalogue.items.find((each) => each.id === productId);
  const injectorsOf = (productId?: string): CatalogueEntry[] =>
    productOf(productId)?.injectorIds.flatMap((each) => productOf(each) ?? []) ?? [];
  const withInjector = (productId: string): Partial<Input<'requestLens'>> => ({
    productId,
    injectorProductId: injectorsOf(productId)[0]?.id,
  });

  const line = surgery?.plan.find((each) => each.id === (draft?.input.planLineId ?? planLineId));
  const primary = usePrimaryBefore(id, surgery);
  const usualDate = surgery ? laterOf(dayIn(surgery.startsAt, timeZone), today) : plusDays(today, catalogue.leadDays);
  const address =
    addresses?.find((each) => each.id === draft?.input.addressId) ?? addresses?.find(({ isDefault }) => isDefault);
  const form = useForm(primary && !line ? secondLensForm : orderForm, {
    ...(draft?.input ?? { ...withInjector(line?.product.id ?? ''), qty: 1 }),
    deliveryDate: draft?.input.deliveryDate ?? usualDate,
    addressId: address?.id,
  });
  const lens = productOf(form.values.productId);
  const forPlan = surgery && {
    surgeryId: surgery.id,
    planLineId: line?.id,
    seen: { patientRef: surgery.patientRef, eye: surgery.eye, primaryProductId: primary?.id },
  };

  const leave = (): void =>
    surgery
      ? navigation.popTo('Surgery', { id: surgery.id })
      : navigation.popTo('Surgeries', { tab: 'orders', day: form.values.deliveryDate });

  const submitOrder = form.submit(async (values) => {
    // A retired lens has left the catalogue, and the server is the one to say so.
    const product = lens ?? line?.product ?? draft?.product;
    // Left to the server, the usual date is still right if the draft waits for days or its surgery moves.
    const deliveryDate = values.deliveryDate === usualDate ? undefined : values.deliveryDate;
    const input = { ...values, ...forPlan, deliveryDate };
    reserve.reset();
    if (!product) form.set({ productId: '' });
    else if ((await order.run({ kind: 'order', id, edition: newId(), input, product })).ok) leave();
  });
  const submitReservation = form.submit(async ({ productId, planRole }) => {
    order.reset();
    if (forPlan && (await reserve.run({ ...forPlan, productId, planRole })).ok) leave();
  });

  return {
    form,
    line,
    primary,
    lens,
    injectors: injectorsOf(lens?.id),
    chooseLens: (productId) => form.set(withInjector(productId)),
    failure: order.failure ?? reserve.failure,
    order: { busy: order.isPending, onPress: submitOrder },
    reserve: { busy: reserve.isPending, onPress: submitReservation },
  };
}
