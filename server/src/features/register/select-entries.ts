import type { RegisteredDevice, RegisterEntry, RegisterFilter } from '@iol/contract';
import { readLabel, type Day, type Reason, type RegisterState } from '@iol/domain';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { labelStartsWith, productOf, surgeryHeadingOf } from '../../db/fragments';
import { inPeriod } from '../../db/period';
import type { DB } from '../../db/schema.generated';
import type { ClientScope } from '../../scope';

const state = sql<RegisterState>`case
  when implant.status <> 'live' then implant.status::text
  when implant.report_reason is null then 'implanted' else 'reported' end`;

const lens = sql<RegisteredDevice>`json_build_object(
  'product', ${productOf('implant.productId')}, 'gtin', gtin, 'serial', serial, 'lot', lot, 'expiry', expiry)`;

// Only a void entry's injector, which was never opened, can since have gone to another client.
const stockedInjector = sql`(
  select json_build_object(
    'product', product_json(product), 'gtin', product.gtin, 'serial', unit.serial, 'lot', unit.lot, 'expiry', unit.expiry)
  from stock_item unit join product on product.id = unit.product_id
  where unit.id = implant.injector_item_id and unit.client_id = implant.client_id)`;

const reportedInjector = sql`(
  select json_build_object(
    'product', product_json(product), 'gtin', label.gtin, 'serial', label.serial, 'lot', label.lot, 'expiry', label.expiry)
  from reported_label label join product on product.gtin = label.gtin and product.kind = 'injector'
  where implant_id = implant.id and not is_guess order by scanned_as desc limit 1)`;

const injector = sql<RegisteredDevice | null>`coalesce(${stockedInjector}, ${reportedInjector})`;

const deliveryNote = sql<RegisterEntry['deliveryNote']>`(
  select json_build_object('id', note.id, 'number', number) from delivery_note note where implant_id = implant.id)`;

/** A GS1 separator has no glyph, so it reads as a space. */
const reported = (code: 'lensCode' | 'injectorCode'): RawBuilder<string | null> =>
  sql`(select translate(${sql.ref(code)}, chr(29), ' ') from reported_scan where implant_id = implant.id)`;

/** A keyboard scanner types the whole code of a box, an implant card or a printed record. */
const asScanned = (code: string, today: Day): RawBuilder<unknown>[] =>
  readLabel(code, today).readings.map(({ gtin, serial, lot }) => {
    const isUnit = serial ? sql`serial = ${serial}` : lot ? sql`upper(lot) = upper(${lot})` : sql`true`;
    return sql`(product_id = (select id from product where gtin = ${gtin}) and ${isUnit})`;
  });

function isMatch(clientId: string, text: string, today: Day): RawBuilder<boolean> {
  const hasLabel = sql`(${sql.join([labelStartsWith(text), ...asScanned(text, today)], sql` or `)})`;
  // A box that was never identified has its serial and lot only somewhere inside its raw code.
  return sql`(${hasLabel}
    or surgery_id in (
      select surgery_id from surgery_patient where client_id = ${clientId} and patient_key ^@ upper(${text}))
    or injector_item_id in (select id from stock_item where client_id = ${clientId} and ${hasLabel})
    or id in (
      select implant_id from reported_scan
      where client_id = ${clientId} and strpos(upper(concat(lens_code, ' ', injector_code)), upper(${text})) > 0))`;
}

export function selectEntries(
  { db, client, today }: ClientScope,
  { text, ...period }: RegisterFilter = {},
): SelectQueryBuilder<DB, 'implant', RegisterEntry> {
  const entries = db
    .selectFrom('implant')
    .select(['id', 'implantedAt', 'surgeonName', 'scannedByName', 'endedAt', 'endedByName', state.as('state')])
    .select([
      surgeryHeadingOf('implant.surgeryId').as('surgery'),
      lens.as('lens'),
      injector.as('injector'),
      deliveryNote.as('deliveryNote'),
    ])
    .select(sql<Reason | null>`report_reason`.as('reportReason'))
    .select([reported('lensCode').as('lensCode'), reported('injectorCode').as('injectorCode')])
    .where('clientId', '=', client.id)
    .where(inPeriod('implantedAt', period, client.timeZone));
  return text ? entries.where(isMatch(client.id, text, today)) : entries;
}
