import type { ReactNode } from 'react';
import { Segmented, type Binding } from '../../ui';

interface Props<Value extends string> extends Binding<NoInfer<Value> | undefined> {
  label: string;
  values: readonly Value[];
  labels: Record<NoInfer<Value> | 'all', string>;
}

/** One of the values, or all of them. */
export function FilterChoice<Value extends string>({
  label,
  values,
  labels,
  value,
  onChange,
}: Props<Value>): ReactNode {
  return (
    <Segmented<Value | 'all'>
      label={label}
      options={(['all', ...values] as const).map((each) => ({ value: each, label: labels[each] }))}
      value={value ?? 'all'}
      onChange={(chosen) => onChange(values.find((each) => each === chosen))}
    />
  );
}
