import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { Badge } from '../badge';
import { ListCard, ListRow } from '../list';
import { Bar } from '../text';
import { useColours } from '../theme';
import { useHasLargeText, useIsCramped } from '../use-room';
import { PickerField, type Binding, type FieldProps, type Option } from './field';
import { OptionGrid } from './option-grid';

type Choice<Value> = Binding<NoInfer<Value>> & { options: Option<Value>[] };

function OptionList<Value extends string>({ options, value, onChange }: Choice<Value>): ReactNode {
  const { brand } = useColours();
  return (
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
          onPress={() => onChange(option.value)}
        />
      ))}
    </ListCard>
  );
}

type Props<Value> = FieldProps &
  Choice<Value> & {
    /** For many short options, such as powers. */
    grid?: boolean;
  };

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  grid,
  ...field
}: Props<Value>): ReactNode {
  const hasLargeText = useHasLargeText();
  const isCramped = useIsCramped();
  const columns = hasLargeText ? 2 : isCramped ? 3 : 4;
  // The powers at either end of a range are the rare ones.
  const middle = options[Math.floor(options.length / 2)];

  function choices(close: () => void): ReactNode {
    function choose(chosen: Value): void {
      onChange(chosen);
      close();
    }
    const choice = { options, value, onChange: choose };
    return grid ? (
      <Bar>
        <OptionGrid label={field.label} columns={columns} startAt={value || middle?.value} {...choice} />
      </Bar>
    ) : (
      <OptionList {...choice} />
    );
  }

  return (
    <PickerField {...field} icon={ChevronDown} shown={options.find((option) => option.value === value)?.label}>
      {choices}
    </PickerField>
  );
}
