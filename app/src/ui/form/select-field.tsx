import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { Badge } from '../badge';
import { ListCard, ListRow } from '../list';
import { useColours } from '../theme';
import { PickerField, type Binding, type FieldProps } from './field';

export interface Option<Value = string> {
  value: Value;
  label: string;
  badge?: string;
}

type Props<Value> = FieldProps & Binding<NoInfer<Value>> & { options: Option<Value>[] };

export function SelectField<Value extends string>({ options, value, onChange, ...field }: Props<Value>): ReactNode {
  const { brand } = useColours();
  return (
    <PickerField {...field} icon={ChevronDown} shown={options.find((option) => option.value === value)?.label}>
      {(close) => (
        <ListCard>
          {options.map((option) => (
            <ListRow
              key={option.value}
              title={option.label}
              trailing={
                <>
                  {option.badge ? <Badge tone="brand" label={option.badge} /> : null}
                  {option.value === value && <Check size={20} color={brand} />}
                </>
              }
              onPress={() => {
                onChange(option.value);
                close();
              }}
            />
          ))}
        </ListCard>
      )}
    </PickerField>
  );
}
