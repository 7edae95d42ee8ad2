import * as z from 'zod';
import { defineRefusals } from './route';
import { addressRefusals } from './routes/addresses';
import { clientRefusals } from './routes/clients';
import { orderRefusals } from './routes/orders';
import { planRefusals } from './routes/plans';
import { signInRefusals } from './routes/sign-in';
import { surgeryRefusals } from './routes/surgeries';
import { returnRefusals } from './routes/returns';
import { repStockRefusals } from './routes/rep-stock';
import { passkeyRefusals } from './routes/passkeys';
import { shippingRefusals } from './routes/shipping';
import { receivingRefusals } from './routes/receiving';
import { returnDecisionRefusals } from './routes/return-decisions';
import { lossRefusals } from './routes/losses';
import { billingRefusals } from './routes/billing';
import { stockRefusals } from './routes/stock';
import { userRefusals } from './routes/users';
import { productRefusals } from './routes/products';
import { importRefusals } from './routes/imports';
import { mishapRefusals } from './routes/mishaps';
import { reportRefusals } from './routes/reports';
import { reportSettlementRefusals } from './routes/report-settlement';
import { recallRefusals } from './routes/recalls';
import { recallNoticeRefusals } from './routes/recall-notices';
import { deliveryNoteRefusals } from './routes/delivery-notes';
import { countRefusals } from './routes/counts';
import { targetRefusals } from './routes/targets';
import { expiryRefusals } from './routes/expiry';

const generalRefusals = defineRefusals({
  invalid_input: { status: 400, es: 'Revise los datos introducidos', pt: 'Reveja os dados introduzidos' },
  client_required: { status: 400, es: 'Elija un centro', pt: 'Escolha uma instituição' },
  unauthenticated: {
    status: 401,
    es: 'Su sesión ha terminado. Vuelva a iniciarla.',
    pt: 'A sua sessão terminou. Volte a iniciá-la.',
  },
  no_access: { status: 403, es: 'Sin acceso', pt: 'Sem acesso' },
  module_disabled: { status: 403, es: 'Módulo no habilitado', pt: 'Módulo não ativado' },
  not_a_member: { status: 404, es: 'Sin acceso a este centro', pt: 'Sem acesso a esta instituição' },
  not_found: { status: 404, es: 'No se ha encontrado', pt: 'Não foi encontrado' },
  already_exists: {
    status: 409,
    es: 'Ya existe un registro con estos datos',
    pt: 'Já existe um registo com estes dados',
  },
  too_large: { status: 413, es: 'El envío supera el tamaño permitido', pt: 'O envio excede o tamanho permitido' },
  idempotency_key_reused: {
    status: 422,
    es: 'Esta operación ya se registró, con otros datos. Compruebe cómo quedó antes de hacer otra.',
    pt: 'Esta operação já foi registada, com outros dados. Confirme como ficou antes de fazer outra.',
  },
  internal_error: { status: 500, es: 'Algo ha fallado. Inténtelo de nuevo.', pt: 'Ocorreu um erro. Tente novamente.' },
  unavailable: {
    status: 503,
    es: 'El servicio no está disponible. Inténtelo de nuevo.',
    pt: 'O serviço não está disponível. Tente novamente.',
  },
});

export const refusals = {
  ...generalRefusals,
  ...addressRefusals,
  ...clientRefusals,
  ...orderRefusals,
  ...planRefusals,
  ...signInRefusals,
  ...surgeryRefusals,
  ...returnRefusals,
  ...repStockRefusals,
  ...passkeyRefusals,
  ...shippingRefusals,
  ...receivingRefusals,
  ...returnDecisionRefusals,
  ...lossRefusals,
  ...billingRefusals,
  ...stockRefusals,
  ...userRefusals,
  ...productRefusals,
  ...importRefusals,
  ...mishapRefusals,
  ...reportRefusals,
  ...reportSettlementRefusals,
  ...recallRefusals,
  ...recallNoticeRefusals,
  ...deliveryNoteRefusals,
  ...countRefusals,
  ...targetRefusals,
  ...expiryRefusals,
};

export type RefusalCode = keyof typeof refusals;

/** RFC 9457. `title` and the messages are in the caller's language; programs go by `code`. */
export const problemShape = z.object({
  status: z.int(),
  code: z.enum(Object.keys(refusals) as RefusalCode[]),
  title: z.string(),
  errors: z
    .array(
      z.object({
        message: z.string(),
        field: z.string().optional(),
        row: z.int().nullable().optional(),
        column: z.string().nullable().optional(),
      }),
    )
    .optional(),
});

export type Problem = z.infer<typeof problemShape>;
export type ProblemDetail = NonNullable<Problem['errors']>[number];
