import { languages } from '@iol/domain';
import * as z from 'zod';
import { saying } from '../field-errors';
import { email, nothing, text } from '../fields';
import { defineRefusals, defineRoutes } from '../route';

export const SIGN_IN_CODE_LENGTH = 8;

/** Which browser program is signing in. Each keeps its refresh token in an HttpOnly cookie of its own. */
const cookieHolder = z.enum(['app', 'backoffice']);
export type CookieHolder = z.infer<typeof cookieHolder>;

/** What every way of signing in takes besides its proof. */
export const sessionRequestShape = z.object({
  language: z.enum(languages).optional(),
  cookie: cookieHolder.optional(),
});
export type SessionRequest = z.infer<typeof sessionRequestShape>;

export const tokensShape = z.object({
  userId: z.guid(),
  accessToken: z.string(),
  refreshToken: z.string().optional().describe('Absent when it went into a cookie'),
  expiresIn: z.int().describe('Seconds that the access token lasts'),
});
export type Tokens = z.infer<typeof tokensShape>;

const signInCode = z
  .string()
  .max(40)
  .overwrite((code) => code.replace(/\s/g, ''))
  .refine(
    (code) => code.length === SIGN_IN_CODE_LENGTH && /^\d+$/.test(code),
    saying({
      es: `El código tiene ${SIGN_IN_CODE_LENGTH} cifras`,
      pt: `O código tem ${SIGN_IN_CODE_LENGTH} algarismos`,
    }),
  );

export const signInRoutes = defineRoutes({
  sendCode: {
    method: 'POST',
    path: '/auth/code',
    summary: 'Mail a one-time sign-in code',
    access: 'public',
    status: 202,
    input: z.object({ email }),
    output: nothing,
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/verify',
    summary: 'Sign in with a one-time code',
    access: 'public',
    input: sessionRequestShape.extend({ email, code: signInCode }),
    output: tokensShape,
  },
  refreshSession: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Trade a refresh token for new tokens',
    access: 'public',
    input: z.object({ refreshToken: text(1000).optional(), cookie: cookieHolder.optional() }),
    output: tokensShape,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End this session',
    access: 'user',
    input: nothing,
    output: nothing,
  },
  signOutBrowser: {
    method: 'POST',
    path: '/auth/sign-out-browser',
    summary: "End the session in a browser's cookie, after a sign-out made offline",
    access: 'public',
    input: z.object({ cookie: cookieHolder }),
    output: nothing,
  },
});

export const signInRefusals = defineRefusals({
  invalid_code: {
    status: 401,
    es: 'El código no es correcto o ha caducado',
    pt: 'O código não está correto ou expirou',
  },
  account_not_enabled: {
    status: 403,
    es: 'Cuenta no habilitada, contacte con su especialista.',
    pt: 'Conta não ativada, contacte o seu especialista.',
  },
  too_many_attempts: {
    status: 429,
    es: 'Demasiados intentos. Vuelva a probar dentro de una hora.',
    pt: 'Demasiadas tentativas. Volte a tentar dentro de uma hora.',
  },
  mail_unavailable: {
    status: 503,
    es: 'No hemos podido enviar el correo. Inténtelo de nuevo.',
    pt: 'Não foi possível enviar o e-mail. Tente novamente.',
  },
});
