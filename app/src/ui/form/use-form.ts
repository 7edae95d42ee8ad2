import { zodResolver } from '@hookform/resolvers/zod';
import { fieldErrorsIn } from '@iol/contract';
import {
  useForm as useHookForm,
  useWatch,
  type DefaultValues,
  type FieldValues,
  type Path,
  type PathValue,
} from 'react-hook-form';
import type * as z from 'zod';
import { useLanguage } from '../../i18n';
import type { Binding } from './field';

export interface Form<Values, Valid = Values> {
  values: Partial<Values>;
  isDirty: boolean;
  /** The props that tie an input to this field. */
  field<Name extends keyof Values & string>(name: Name): Binding<Exclude<Values[Name], undefined>>;
  set(values: Partial<Values>): void;
  /** Makes a press handler that validates, then shows the errors or passes the values on. */
  submit(onValid: (values: Valid) => unknown): () => Promise<unknown>;
  reset(values: Partial<Values>): void;
}

/** The shape comes from the contract, so the form and the server hold the same rules. */
export function useForm<Values extends FieldValues, Valid>(
  shape: z.ZodType<Valid, Values>,
  initial: NoInfer<Partial<Values>>,
): Form<Values, Valid> {
  const form = useHookForm<Values, unknown, Valid>({
    resolver: zodResolver(shape, { error: fieldErrorsIn(useLanguage()) }),
    defaultValues: initial as DefaultValues<Values>,
  });
  const values = useWatch({ control: form.control }) as Partial<Values>;
  const { errors, isDirty, isSubmitted, submitCount } = form.formState;

  function change(name: string, value: unknown): void {
    form.setValue(name as Path<Values>, value as PathValue<Values, Path<Values>>, {
      shouldDirty: true,
      shouldValidate: isSubmitted,
    });
  }

  return {
    values,
    isDirty,
    field: (name) => ({
      value: values[name],
      error: errors[name]?.message as string | undefined,
      submitCount,
      onChange: (value) => change(name, value),
    }),
    set: (changes) => Object.entries(changes).forEach(([name, value]) => change(name, value)),
    submit: (onValid) => () => form.handleSubmit((valid) => onValid(valid))(),
    reset: (next) => form.reset(next as DefaultValues<Values>),
  };
}
