import { fieldErrorsIn } from '@iol/contract';
import { useState } from 'react';
import type * as z from 'zod';
import { useLanguage } from '../../i18n';
import type { Binding } from '../../ui';

interface SoleField {
  field: Binding<string>;
  submit(onValid: (value: string) => unknown): () => void;
}

/** A form of one field. `useForm` would put its library in the first download. */
export function useSoleField(shape: z.ZodType<string>, initial = ''): SoleField {
  const [value, onChange] = useState(initial);
  const [submitCount, setSubmitCount] = useState(0);
  const parsed = shape.safeParse(value, { error: fieldErrorsIn(useLanguage()) });
  return {
    field: { value, onChange, submitCount, error: submitCount > 0 ? parsed.error?.issues[0]?.message : undefined },
    submit: (onValid) => () => {
      setSubmitCount(submitCount + 1);
      if (parsed.success) onValid(parsed.data);
    },
  };
}
