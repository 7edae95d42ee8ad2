import * as z from 'zod';

/** The id of a row in that table. The OpenAPI document shows the table, and the isolation test aims at it. */
export const idOf = (entity: string): z.ZodGUID => z.guid().toLowerCase().meta({ 'x-entity': entity });

// PostgreSQL cannot store NUL or half a surrogate pair, and no control character but tab and line ends belongs in text.
// eslint-disable-next-line no-control-regex
const PRINTABLE = /^[^\u0000-\u0008\u000b\u000c\u000e-\u001f\ud800-\udfff]*$/u;

export const optionalText = (maxLength: number): z.ZodString => z.string().trim().max(maxLength).regex(PRINTABLE);
export const text = (maxLength: number): z.ZodString => optionalText(maxLength).min(1);

const inOurTime = (date: string): boolean => date >= '1970' && date < '2200';

export const day = z.iso.date().refine(inOurTime);
export const instant = z.iso.datetime({ offset: true }).max(35).refine(inOurTime);
export const decimal = z.string().regex(/^-?\d{1,12}(\.\d{1,8})?$/);
export const email = z.string().trim().toLowerCase().min(1).max(254).pipe(z.email());

export const nothing = z.object({});
export const created = z.object({ id: z.guid() });

export const after = z.guid().optional().describe("The previous page's `next`");

/** The input of a list that spans clients, and what each of its items says of its client. */
export const acrossClients = z.object({ clientId: idOf('client').optional(), after });
export const ofClient = { clientId: z.guid(), clientName: z.string() };

export const pageOf = <Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodNullable<z.ZodString> }> =>
  z.object({ items: z.array(item), next: z.string().nullable() });

export const pdfFile = { mediaType: 'application/pdf' };
