import { translations, type Language, type Translations } from '@iol/domain';
import type * as z from 'zod';

const strings = translations({
  es: {
    required: 'Este dato es obligatorio',
    invalid: 'Este valor no es válido',
    email: 'Escriba un correo electrónico válido',
    tooLong: (limit: string) => `Como máximo ${limit} caracteres`,
    atMost: (limit: string) => `Como máximo ${limit}`,
    atLeast: (limit: string) => `Como mínimo ${limit}`,
  },
  pt: {
    required: 'Este campo é obrigatório',
    invalid: 'Este valor não é válido',
    email: 'Escreva um endereço de e-mail válido',
    tooLong: (limit) => `No máximo ${limit} caracteres`,
    atMost: (limit) => `No máximo ${limit}`,
    atLeast: (limit) => `No mínimo ${limit}`,
  },
});

/** Gives a refinement its own message: `.refine(rule, saying({ es, pt }, 'field'))`. */
export function saying(
  message: Translations<string>,
  field?: string,
): { params: Translations<string>; path: string[] } {
  return { params: message, path: field ? [field] : [] };
}

/** Words zod's issues for the user. The forms and the server both validate with it. */
export function fieldErrorsIn(language: Language): z.core.$ZodErrorMap {
  const t = strings[language];
  return (issue) => {
    if (issue.code === 'custom' && typeof issue.params?.[language] === 'string') return issue.params[language];
    if (issue.input === undefined || issue.input === null || issue.input === '') return t.required;
    if (issue.code === 'too_big') return (issue.origin === 'string' ? t.tooLong : t.atMost)(String(issue.maximum));
    if (issue.code === 'too_small') return t.atLeast(String(issue.minimum));
    return issue.code === 'invalid_format' && issue.format === 'email' ? t.email : t.invalid;
  };
}
