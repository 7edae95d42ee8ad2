import type { Failure, ValidInput } from '@iol/contract';
import type { PlannedLens, Product } from '@iol/domain';

interface DraftBase {
  /** Made on the device. It becomes the record's id, and is the `Idempotency-Key` that creates it. */
  id: string;
  /** New each time the user saves the draft. */
  edition: string;
  failure?: Failure;
  sentAt?: string;
}

export interface SurgeryDraft extends DraftBase {
  kind: 'surgery';
  input: ValidInput<'createSurgery'>;
  surgeonName: string | null;
}

export interface OrderDraft extends DraftBase {
  kind: 'order';
  input: ValidInput<'requestLens'>;
  product: Product;
}

export type Draft = SurgeryDraft | OrderDraft;
export type DraftState = 'waiting' | 'sent' | 'refused';

export const stateOf = ({ sentAt, failure }: Draft): DraftState => (sentAt ? 'sent' : failure ? 'refused' : 'waiting');

export const ordersFor = (surgeryId: string, drafts: Draft[]): OrderDraft[] =>
  drafts.filter((draft) => draft.kind === 'order').filter(({ input }) => input.surgeryId === surgeryId);

export const replacesPrimary = ({ input }: OrderDraft): boolean => !input.planLineId && input.planRole !== 'backup';

/** The waiting order whose lens will be the surgery's primary one. */
export const draftedPrimary = (surgeryId: string, drafts: Draft[]): OrderDraft | undefined =>
  ordersFor(surgeryId, drafts)
    .filter((draft) => !draft.failure && replacesPrimary(draft))
    .at(-1);

/** The plan that the surgery will have once its waiting orders are sent. */
export function draftedPlan(surgery: { id: string; plan: PlannedLens[] }, drafts: Draft[]): PlannedLens[] {
  const primary = draftedPrimary(surgery.id, drafts);
  const added = ordersFor(surgery.id, drafts)
    .filter((draft) => draft === primary || (!draft.failure && draft.input.planRole === 'backup'))
    .map(({ input, product }) => ({ role: input.planRole ?? 'primary', product }));
  return [...surgery.plan.filter(({ role }) => !primary || role === 'backup'), ...added];
}

export const waitsForSurgery = (draft: Draft, unsent: Draft[]): boolean =>
  draft.kind === 'order' && unsent.some(({ id }) => id === draft.input.surgeryId);

/** A refused draft holds back nothing but its own orders. */
export const nextToSend = (unsent: Draft[]): Draft | undefined =>
  unsent.find((draft) => !draft.failure && !waitsForSurgery(draft, unsent));
