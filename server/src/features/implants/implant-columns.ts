import type { ImplantUsage } from '@iol/contract';
import { sql } from 'kysely';
import { productOf } from '../../db/fragments';

/** The devices of an `implant` row, as the API sends them. */
export const deviceColumns = [
  sql<ImplantUsage['lens']>`json_build_object(
    'stockItemId', implant.lens_item_id, 'product', ${productOf('implant.productId')},
    'gtin', implant.gtin, 'serial', implant.serial, 'lot', implant.lot, 'expiry', implant.expiry)`.as('lens'),
  sql<ImplantUsage['injector']>`(
    select json_build_object('stockItemId', unit.id, 'product', ${productOf('unit.productId')},
      'serial', unit.serial, 'lot', unit.lot, 'expiry', unit.expiry)
    from stock_item unit where unit.id = implant.injector_item_id and unit.client_id = implant.client_id)`.as(
    'injector',
  ),
] as const;

export const reportSummary = sql<ImplantUsage['report']>`case when report_status is not null then
  json_build_object('status', report_status, 'reason', report_reason, 'about', report_about) end`;
