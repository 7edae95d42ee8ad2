import { routes, type Input, type RouteName } from '@iol/contract';
import { useSearchParams } from 'react-router';
import type * as z from 'zod';

export interface Field<Value> {
  value?: Value;
  onChange(value: Value | undefined): void;
}

/** The fields of the address's query, which a link can set and the way back from a record restores. */
export function useAddressFields(): (name: string) => Field<string> {
  const [params, setParams] = useSearchParams();
  return (name) => ({
    value: params.get(name) ?? undefined,
    onChange(value) {
      // `params` would lack a change that has not been drawn yet.
      const others = [...new URLSearchParams(location.search)].filter(([each]) => each !== name);
      setParams(value ? [...others, [name, value]] : others, { replace: true });
    },
  });
}

interface Filters<Filter> {
  filter: Partial<Filter>;
  /** The props of the control that sets it. */
  field<Name extends keyof Filter & string>(name: Name): Field<NonNullable<Filter[Name]>>;
}

/** A list's filters, kept in the address. A value that the route would refuse is left out. */
export function useFilters<Name extends RouteName>(route: Name): Filters<Input<Name>> {
  const inAddress = useAddressFields();
  const filter = Object.fromEntries(
    Object.entries<z.ZodType>(routes[route].input.shape).flatMap(([name, shape]) => {
      const { value } = inAddress(name);
      return value && shape.safeParse(value).success ? [[name, value]] : [];
    }),
  );
  return { filter, field: (name: string) => ({ ...inAddress(name), value: filter[name] }) } as Filters<Input<Name>>;
}
