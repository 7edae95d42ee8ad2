import Big from 'big.js';
import { invoiceKey } from './invoice';
import { standingCharges, targetKey, type BillingDocument, type Charge, type NoteMention } from './standing-charges';

export type InvoiceFault =
  | 'unknown_client'
  | 'repeated_number'
  | 'number_taken'
  | 'replaces_itself'
  | 'unknown_note'
  | 'note_void'
  | 'more_lines_than_units'
  | 'note_already_billed'
  | 'unit_already_billed'
  | 'revives_charge';

export interface BillingRefusal {
  invoiceId: string;
  reason: InvoiceFault;
  /** The line at fault, counted from 0. */
  line?: number;
  note?: string;
  /** The number of the invoice in the way. */
  billedOn?: string;
}

export interface BillableNote {
  id: string;
  clientId: string;
  number: string;
  isVoid: boolean;
  /** The lens first. `billing` is the unit's as stored, on this note or another. */
  lines: { id: string; stockItemId: string; billing: Billing | null }[];
}

interface Billing {
  invoiceId: string;
  invoiceNumber: string;
  note: string;
}

export interface BilledUnit extends Billing {
  clientId: string;
  position: number;
  noteLineId: string;
  stockItemId: string;
}

type Documents = Map<string, BillingDocument>;
const byKey = (documents: BillingDocument[]): Documents => new Map(documents.map((each) => [invoiceKey(each), each]));

// A discount or a free line may name a note without billing any unit of it.
const isPriced = ({ qty, unitPrice }: NoteMention): boolean => Big(qty).times(unitPrice).gt(0);

function checkReferences(
  document: BillingDocument,
  all: Documents,
  notes: Map<string, BillableNote>,
): BillingRefusal[] {
  const chain = new Set([document]);
  for (const link of chain) {
    const replaced = all.get(targetKey(link, 'replaces'));
    if (replaced === document) return [{ invoiceId: document.id, reason: 'replaces_itself' }];
    if (replaced) chain.add(replaced);
  }
  return document.mentions
    .filter(({ note }) => notes.get(note)?.clientId !== document.clientId)
    .map(({ position, note }) => ({ invoiceId: document.id, reason: 'unknown_note', line: position, note }));
}

function checkCharge({ document, mentions }: Charge, note: BillableNote): BillingRefusal[] {
  const about = { invoiceId: document.id, note: note.number };
  const wasBilled = note.lines.some(
    ({ billing }) => billing?.invoiceId === document.id && billing.note === note.number,
  );
  if (note.isVoid && !wasBilled) return [{ ...about, reason: 'note_void', line: mentions[0].position }];
  const extra = mentions.filter(isPriced)[note.lines.length];
  return extra ? [{ ...about, reason: 'more_lines_than_units', line: extra.position }] : [];
}

/** A note is billed whole: its units pair off with the priced lines that name it, and the first line takes the rest. */
function unitsOf({ document, mentions }: Charge, note: BillableNote): BilledUnit[] {
  const priced = mentions.filter(isPriced);
  return note.lines.map(({ id, stockItemId }, index) => ({
    invoiceId: document.id,
    invoiceNumber: document.number,
    clientId: document.clientId,
    position: (priced[index] ?? priced[0] ?? mentions[0]).position,
    note: note.number,
    noteLineId: id,
    stockItemId,
  }));
}

/** Each unit that would be billed a second time, with the billing that has it. Earlier units in the list win. */
function findClashes(units: BilledUnit[], notes: Map<string, BillableNote>): [BilledUnit, Billing][] {
  const holders = new Map<string, Billing>();
  for (const { stockItemId, billing } of [...notes.values()].flatMap(({ lines }) => lines)) {
    if (billing && !notes.has(billing.note)) holders.set(stockItemId, billing);
  }
  return units.flatMap((unit): [BilledUnit, Billing][] => {
    const holder = holders.get(unit.stockItemId);
    if (!holder) holders.set(unit.stockItemId, unit);
    return holder ? [[unit, holder]] : [];
  });
}

const bearsOn = (document: BillingDocument | undefined, { invoiceNumber, note }: Billing): boolean =>
  document !== undefined &&
  ([document.replaces, document.corrects].includes(invoiceNumber) ||
    document.mentions.some((each) => each.note === note));

/** Decides which invoice line bills each unit of these notes, once the incoming documents join the stored ones. */
export function billNotes(
  notes: BillableNote[],
  stored: BillingDocument[],
  incoming: BillingDocument[],
): { units: BilledUnit[]; refusals: BillingRefusal[] } {
  const [before, after] = [byKey(stored), byKey([...stored, ...incoming])];
  const notesByNumber = new Map(notes.map((note) => [note.number, note]));
  const incomingIds = new Set(incoming.map(({ id }) => id));
  const isIncoming = ({ invoiceId }: { invoiceId: string }): boolean => incomingIds.has(invoiceId);

  const standing = standingCharges([...after.values()]);
  const charges = notes
    .flatMap((note) => (standing.get(note.number) ?? []).map((charge) => ({ charge, note })))
    .filter(({ charge, note }) => charge.document.clientId === note.clientId);
  const units = charges
    .flatMap(({ charge, note }) => unitsOf(charge, note))
    .sort((one, other) => Number(isIncoming(one)) - Number(isIncoming(other)));

  function blame([unit, holder]: [BilledUnit, Billing]): BillingRefusal[] {
    const about = { note: unit.note, billedOn: holder.invoiceNumber };
    const reason = holder.note === unit.note ? 'note_already_billed' : 'unit_already_billed';
    if (isIncoming(unit)) return [{ ...about, invoiceId: unit.invoiceId, line: unit.position, reason }];
    // Two stored invoices clash only when the credit or replacement between them is being taken away.
    return incoming
      .filter((document) =>
        [document, before.get(invoiceKey(document)), after.get(targetKey(document, 'replaces'))].some(
          (version) => bearsOn(version, unit) || bearsOn(version, holder),
        ),
      )
      .map(({ id }) => ({ ...about, invoiceId: id, reason: 'revives_charge' }));
  }

  const refusals = [
    ...incoming.flatMap((document) => checkReferences(document, after, notesByNumber)),
    ...charges.flatMap(({ charge, note }) => checkCharge(charge, note)).filter(isIncoming),
    ...findClashes(units, notesByNumber).flatMap(blame),
  ];
  const told = new Set<string>();
  const isFirstOfNote = ({ invoiceId, note }: BillingRefusal): boolean => told.size < told.add(invoiceId + note).size;
  return { units, refusals: refusals.filter(isFirstOfNote) };
}
