export const languages = ['es', 'pt'] as const;
export type Language = (typeof languages)[number];

export type Translations<Strings> = Record<Language, Strings>;

/** Types the Portuguese table against the Spanish one, so a missing or stray entry does not compile. */
export function translations<Strings>(tables: { es: Strings; pt: NoInfer<Strings> }): Translations<Strings> {
  return tables;
}

export function languageOf(languageTag: string | undefined): Language {
  return /^pt(?![a-z])/i.test(languageTag ?? '') ? 'pt' : 'es';
}

// Plain `pt` would give Brazilian formats.
export const localeOf: Record<Language, string> = { es: 'es-ES', pt: 'pt-PT' };

/** "1 lente", "2 lentes". Both languages keep the singular for exactly one, and Hermes has no `Intl.PluralRules`. */
export function counted(count: number, one: string, many: string): string {
  return `${count} ${count === 1 ? one : many}`;
}
