import * as z from 'zod';
import { created, idOf, instant, nothing, text } from '../fields';
import { defineRefusals, defineRoutes } from '../route';
import { sessionRequestShape, tokensShape } from './sign-in';

export const MAX_PASSKEYS = 20;
export const MAX_PASSKEY_NAME_LENGTH = 60;

const base64Url = (maxLength: number): z.ZodString =>
  z
    .string()
    .max(maxLength)
    .regex(/^[\w-]+$/);

// WebAuthn allows 1,023 bytes.
const credentialId = base64Url(1364);
const clientDataJSON = base64Url(4000);
const type = z.literal('public-key');
const required = z.literal('required');

const creationOptions = z.object({
  challenge: z.string(),
  timeout: z.int(),
  rp: z.object({ id: z.string(), name: z.string() }),
  user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
  pubKeyCredParams: z.array(z.object({ type, alg: z.int() })),
  excludeCredentials: z.array(z.object({ type, id: z.string() })),
  authenticatorSelection: z.object({
    residentKey: required,
    requireResidentKey: z.literal(true),
    userVerification: required,
  }),
  attestation: z.literal('none'),
});
export type PasskeyCreationOptions = z.infer<typeof creationOptions>;

const requestOptions = z.object({
  challenge: z.string(),
  timeout: z.int(),
  rpId: z.string(),
  userVerification: required,
});
export type PasskeyRequestOptions = z.infer<typeof requestOptions>;

const attestation = z.object({
  id: credentialId,
  response: z.object({ clientDataJSON, attestationObject: base64Url(20_000) }),
});
export type PasskeyAttestation = z.infer<typeof attestation>;

const assertion = z.object({
  id: credentialId,
  response: z.object({
    clientDataJSON,
    authenticatorData: base64Url(4000),
    signature: base64Url(4000),
    userHandle: base64Url(86).optional(),
  }),
});
export type PasskeyAssertion = z.infer<typeof assertion>;

const passkey = z.object({ id: z.guid(), name: z.string(), createdAt: instant, lastUsedAt: instant.nullable() });
export type Passkey = z.infer<typeof passkey>;

export const passkeyNameShape = z.object({ name: text(MAX_PASSKEY_NAME_LENGTH) });

export const passkeyRoutes = defineRoutes({
  startPasskeySignIn: {
    method: 'POST',
    path: '/auth/passkey/options',
    summary: "WebAuthn's options for signing in, which name no account",
    access: 'public',
    readOnly: true,
    input: nothing,
    output: requestOptions,
  },
  verifyPasskey: {
    method: 'POST',
    path: '/auth/passkey',
    summary: 'Sign in with a passkey',
    access: 'public',
    input: sessionRequestShape.extend({ credential: assertion }),
    output: tokensShape,
  },
  listPasskeys: {
    method: 'GET',
    path: '/me/passkeys',
    summary: "The caller's passkeys",
    access: 'user',
    input: nothing,
    output: z.object({ items: z.array(passkey) }),
  },
  startAddingPasskey: {
    method: 'POST',
    path: '/me/passkeys/options',
    summary: "WebAuthn's options for creating a passkey",
    access: 'user',
    readOnly: true,
    input: nothing,
    output: creationOptions,
  },
  addPasskey: {
    method: 'POST',
    path: '/me/passkeys',
    summary: 'Add a passkey, and tell its owner by mail',
    access: 'user',
    input: passkeyNameShape.extend({ credential: attestation }),
    output: created,
  },
  removePasskey: {
    method: 'DELETE',
    path: '/me/passkeys/:id',
    summary: "Remove a passkey, and end the caller's other sessions",
    access: 'user',
    input: z.object({ id: idOf('passkey') }),
    output: nothing,
  },
});

export const passkeyRefusals = defineRefusals({
  invalid_passkey: {
    status: 401,
    es: 'No se ha aceptado la llave de acceso. Inténtelo de nuevo o entre con un código.',
    pt: 'A chave de acesso não foi aceite. Tente novamente ou entre com um código.',
  },
  passkey_not_added: {
    status: 422,
    es: 'No se ha podido añadir la llave de acceso. Inténtelo de nuevo.',
    pt: 'Não foi possível adicionar a chave de acesso. Tente novamente.',
  },
  too_many_passkeys: {
    status: 409,
    es: `Ya tiene ${MAX_PASSKEYS} llaves de acceso. Elimine una para añadir otra.`,
    pt: `Já tem ${MAX_PASSKEYS} chaves de acesso. Remova uma para adicionar outra.`,
  },
});
