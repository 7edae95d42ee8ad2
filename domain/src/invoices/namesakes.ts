import { grouped } from '../grouped';
import { invoiceKey, type IssuedInvoice } from './invoice';

export interface Numbered extends Pick<IssuedInvoice, 'clientId' | 'number' | 'issuedAt' | 'replaces' | 'corrects'> {
  /** As printed, whereas `number` is unique within the client. */
  issuerNumber: string;
  /** The number that it replaces or else corrects, as printed. */
  citedNumber: string | null;
}

interface Numbering {
  numbered: (IssuedInvoice & Numbered)[];
  /** Stored corrections that arrived ahead of their invoice, and now point at it. */
  redirected: Numbered[];
}

type Dated = Pick<Numbered, 'number' | 'issuedAt'>;

const yearOf = ({ issuedAt }: Dated): string => issuedAt.slice(0, 4);
const byDate = (one: Numbered, other: Numbered): number => one.issuedAt.localeCompare(other.issuedAt);
const keyOf = ({ clientId }: Numbered, number: string | null): string => invoiceKey({ clientId, number: number ?? '' });

export const numberWithYear = (invoice: Dated): string => `${invoice.number} (${yearOf(invoice)})`;

/**
 * Some systems restart their numbers each year. Such a namesake is another invoice, known here as `17 (2027)`, and a
 * correction that gives no year means the latest one issued by its own date.
 */
export function tellYearsApart(issued: IssuedInvoice[], stored: Numbered[]): Numbering {
  const incoming = issued.map((invoice) => ({
    ...invoice,
    issuerNumber: invoice.number,
    citedNumber: invoice.replaces ?? invoice.corrects,
  }));
  const namesakes = grouped(stored, (each) => keyOf(each, each.issuerNumber));
  const corrections = grouped([...stored, ...incoming], (each) => keyOf(each, each.replaces ?? each.corrects));

  for (const invoice of [...incoming].sort(byDate)) {
    const key = keyOf(invoice, invoice.issuerNumber);
    const known: Numbered[] = namesakes.get(key) ?? [];
    const same = known.find((each) => yearOf(each) === yearOf(invoice));
    // A correction older than this invoice tells of a namesake that was never published.
    const isTaken = known.length > 0 || corrections.get(key)?.some((each) => byDate(each, invoice) < 0);
    invoice.number = same?.number ?? (isTaken ? numberWithYear(invoice) : invoice.number);
    namesakes.set(key, [invoice, ...known.filter((each) => each !== same)]);
  }

  const byYear = new Map(
    [...stored, ...incoming].map((each) => [keyOf(each, numberWithYear({ ...each, number: each.issuerNumber })), each]),
  );
  function cited(invoice: Numbered, number: string | null): string | null {
    const key = keyOf(invoice, number);
    const earlier = namesakes.get(key)?.filter((each) => each !== invoice && byDate(each, invoice) <= 0);
    return (earlier?.sort(byDate).pop() ?? byYear.get(key))?.number ?? number;
  }
  const numbered = incoming.map((invoice) => ({
    ...invoice,
    replaces: cited(invoice, invoice.replaces),
    corrects: cited(invoice, invoice.corrects),
  }));

  const arriving = new Set(incoming.map(invoiceKey));
  const redirected = stored.flatMap((invoice) => {
    const relation = invoice.replaces ? 'replaces' : 'corrects';
    const target = cited(invoice, invoice.citedNumber);
    const moves = target !== invoice[relation] && arriving.has(keyOf(invoice, target));
    return moves && target !== invoice.number ? { ...invoice, [relation]: target } : [];
  });
  return { numbered, redirected };
}
