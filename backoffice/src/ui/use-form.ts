import { fieldErrorsIn } from '@iol/contract';
import { useForm as useMantineForm, type UseFormReturnType } from '@mantine/form';
import type * as z from 'zod';
import { useLanguage } from '../i18n';

/** The shape comes from the contract, so the form and the server hold the same rules. `onSubmit` gives its output. */
export function useForm<Values extends Record<string, unknown>, Valid>(
  shape: z.ZodType<Valid, Values>,
  initial: NoInfer<Partial<Values>>,
): UseFormReturnType<Values, Valid> {
  const error = fieldErrorsIn(useLanguage());
  return useMantineForm<Values, Valid>({
    initialValues: initial as Values,
    transformValues: (values) => shape.parse(values),
    validate(values) {
      const issues = shape.safeParse(values, { error }).error?.issues ?? [];
      return Object.fromEntries(issues.toReversed().map(({ path, message }) => [path.join('.'), message]));
    },
  });
}
