/** No stored text can hold NUL, so two keys are equal only when their parts are. */
export const keyOf = (...parts: (string | number | null | undefined)[]): string => parts.join('\0');
