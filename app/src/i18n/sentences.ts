/** Joins those that apply. */
export const sentences = (parts: (string | false)[]): string => parts.filter(Boolean).join(' ');
