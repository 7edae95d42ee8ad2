import type { Language } from '@iol/domain';
import { refusals, type ProblemDetail } from '../refusals';

const failures = {
  ...refusals,
  offline: { es: 'Sin conexión. Inténtelo de nuevo cuando vuelva.', pt: 'Sem ligação. Tente novamente quando voltar.' },
  timeout: { es: 'El servidor no responde. Inténtelo de nuevo.', pt: 'O servidor não responde. Tente novamente.' },
  no_viewer: {
    es: 'Instale un lector de PDF para abrir el documento.',
    pt: 'Instale um leitor de PDF para abrir o documento.',
  },
};

export type FailureCode = keyof typeof failures;

/** Why a call gave no result, as plain data. */
export interface Failure {
  code: FailureCode;
  errors?: ProblemDetail[];
}

export class ApiError extends Error implements Failure {
  readonly code: FailureCode;
  readonly errors?: ProblemDetail[];

  constructor({ code, errors }: Failure) {
    super(code);
    this.name = 'ApiError';
    // A newer server may know refusals that this build does not.
    this.code = code in failures ? code : 'invalid_input';
    this.errors = errors;
  }
}

export function failureOf(error: unknown): Failure {
  return error instanceof ApiError ? { code: error.code, errors: error.errors } : { code: 'internal_error' };
}

export const isUnreachable = ({ code }: Failure): boolean => ['offline', 'timeout', 'unavailable'].includes(code);

/** False when the write may or may not have happened, so a repeat must carry the same key. */
export const isAnswered = (failure: Failure): boolean => !isUnreachable(failure) && failure.code !== 'internal_error';

export const describeFailure = ({ code }: Failure, language: Language): string => failures[code][language];
