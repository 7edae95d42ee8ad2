import { formatDay, type Day } from '@iol/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../api';
import { MonthGrid } from '../month-grid';
import { PickerField, type Binding, type FieldProps } from './field';

export function DayField({
  value,
  onChange,
  earliest,
  byYear,
  ...field
}: FieldProps & Binding<Day> & { earliest?: Day; byYear?: boolean }): ReactNode {
  const today = useToday();
  const [browsedMonth, setBrowsedMonth] = useState<Day>();
  return (
    <PickerField {...field} icon={CalendarDays} shown={value && formatDay(value)}>
      {(close) => (
        <MonthGrid
          month={browsedMonth ?? value ?? today}
          onMonthChange={setBrowsedMonth}
          selected={value}
          earliest={earliest}
          byYear={byYear}
          onSelect={(day) => {
            onChange(day);
            setBrowsedMonth(undefined);
            close();
          }}
        />
      )}
    </PickerField>
  );
}
