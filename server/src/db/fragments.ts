import type { SurgeryHeading } from '@iol/contract';
import type { AddressKind, Day, Permission, PostalAddress, Product, UnitStatus } from '@iol/domain';
import { sql, type Expression, type RawBuilder } from 'kysely';

/** `= any($1)` keeps one statement for lists of every length, where `in` would make one for each. */
export const anyOf = <Value>(values: readonly Value[]): RawBuilder<Value> => sql<Value>`any(${values})`;

/** In literals, because a partial index cannot be matched against a parameter. */
export const hasStatus = (statuses: readonly UnitStatus[]): RawBuilder<boolean> =>
  sql`unit.status in (${sql.join(statuses.map((status) => sql.lit(status)))})`;

/** Whether a row's serial or lot starts with the text, in any case. */
export function labelStartsWith(text: string): RawBuilder<boolean> {
  const start = sql`upper(${text}::text collate "C")`;
  return sql`(upper(serial collate "C") ^@ ${start} or upper(lot collate "C") ^@ ${start})`;
}

/** The product that a column such as `line.productId` names, as the API sends it. */
export const productOf = (idColumn: string): RawBuilder<Product> =>
  sql<Product>`(select product_json(p) from product p where p.id = ${sql.ref(idColumn)})`;

/** The same for a surgery. It holds the patient's reference, so only a clinic's staff can read it. */
export const surgeryHeadingOf = (idColumn: string): RawBuilder<SurgeryHeading> => sql`(
  select json_build_object('id', s.id, 'startsAt', s.starts_at, 'room', s.room, 'patientRef', patient_ref, 'eye', s.eye)
  from surgery s join surgery_patient patient on patient.surgery_id = s.id where s.id = ${sql.ref(idColumn)})`;

export const clientNameOf = (idColumn: string): RawBuilder<string> =>
  sql`(select name from client where client.id = ${sql.ref(idColumn)})`;

/** Whether a live recall covers a row that has `product_id`, `lot`, `serial` and `expiry`. */
export function isRecalled(alias: string): RawBuilder<boolean> {
  const row = sql.table(alias);
  return sql<boolean>`exists (
    select from recalls_covering(${row}.product_id, ${row}.lot, ${row}.serial, ${row}.expiry) where is_open)`;
}

/** The copy of an `address` row that orders and notes keep. */
const addressCopy = sql<PostalAddress>`jsonb_build_object(
  'line1', address.line1, 'city', address.city, 'postalCode', address.postal_code, 'country', address.country)`;

export const defaultAddressOf = (
  clientId: string | Expression<string>,
  kind: AddressKind,
): RawBuilder<PostalAddress | null> =>
  sql`(select ${addressCopy} from address where address.client_id = ${clientId} and kind = ${sql.lit(kind)} and is_default)`;

/** The day that it is for a `client` row. */
export const clientToday = (now: string): RawBuilder<Day> =>
  sql`(${now}::timestamptz at time zone client.time_zone)::date`;

/** Whether a `membership` row and its `client` give the permission. */
export const grants = ({ roles, modules }: Required<Permission>): RawBuilder<boolean> =>
  sql`membership.role = any(${roles}) and client.modules && ${modules}`;
