import { invoiceFilterShape, type InvoiceFilter } from '@iol/contract';
import { formatDay, invoicePeriodOf, invoicePeriods, invoiceRangesOn, invoiceTypes } from '@iol/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../api';
import { useStrings } from '../../i18n';
import {
  Button,
  DayField,
  Field,
  Fill,
  ListCard,
  ListRow,
  Row,
  Segmented,
  Sheet,
  Text,
  TextField,
  useForm,
} from '../../ui';
import { strings } from './strings';

interface Props {
  filter: InvoiceFilter;
  onChange(filter: InvoiceFilter): void;
}

function FilterSheet({ filter, onChange, onClose }: Props & { onClose(): void }): ReactNode {
  const t = useStrings(strings);
  const today = useToday();
  const ranges = invoiceRangesOn(today);
  const periodLabels = { ...t.shortPeriods, thisYear: today.slice(0, 4), lastYear: ranges.lastYear.to.slice(0, 4) };
  const form = useForm(invoiceFilterShape, { ...ranges.recent, ...filter });
  const [type, setType] = useState(filter.type);

  function show(chosen: InvoiceFilter): void {
    onChange(chosen);
    onClose();
  }

  const apply = form.submit(({ from, to, status, number }) => {
    const range = invoicePeriodOf({ from, to }, today) === 'recent' ? {} : { from, to };
    show({ ...range, status, type, number: number || undefined });
  });

  return (
    <Sheet title={t.filters} onClose={onClose} footer={<Button label={t.apply} onPress={apply} />}>
      <Segmented
        label={t.period}
        options={invoicePeriods.map((value) => ({ value, label: periodLabels[value] }))}
        value={invoicePeriodOf(form.values, today)}
        onChange={(period) => form.set(ranges[period])}
      />
      <Row top wrap>
        <Fill minWidth={150}>
          {/* Setting the end too checks the range again, whose error shows there. */}
          <DayField
            byYear
            label={t.from}
            {...form.field('from')}
            onChange={(from) => form.set({ from, to: form.values.to })}
          />
        </Fill>
        <Fill minWidth={150}>
          <DayField byYear label={t.to} {...form.field('to')} />
        </Fill>
      </Row>
      <Field label={t.type}>
        <Segmented
          label={t.type}
          options={(['all', ...invoiceTypes] as const).map((value) => ({ value, label: t.types[value] }))}
          value={type ?? 'all'}
          onChange={(chosen) => setType(chosen === 'all' ? undefined : chosen)}
        />
      </Field>
      <TextField label={t.number} hint={t.numberHint} kind="reference" onSubmit={apply} {...form.field('number')} />
      {Object.values(filter).some(Boolean) && <Button look="plain" label={t.clear} onPress={() => show({})} />}
    </Sheet>
  );
}

/** Says which invoices are listed, and opens the form that changes it. */
export function FilterCard({ filter, onChange }: Props): ReactNode {
  const t = useStrings(strings);
  const today = useToday();
  const [isOpen, setOpen] = useState(false);
  const { from, to, type, number } = { ...invoiceRangesOn(today).recent, ...filter };
  const period = invoicePeriodOf({ from, to }, today);
  const terms = [`${formatDay(from)} – ${formatDay(to)}`, type && t.types[type], number && t.numbered(number)];
  return (
    <>
      <ListCard>
        <ListRow
          icon={CalendarDays}
          title={period ? t.periods[period] : t.chosenDates}
          subtitle={terms.filter(Boolean).join(' · ')}
          trailing={
            <Text variant="label" colour="brand">
              {t.filters}
            </Text>
          }
          onPress={() => setOpen(true)}
        />
      </ListCard>
      {isOpen && <FilterSheet filter={filter} onChange={onChange} onClose={() => setOpen(false)} />}
    </>
  );
}
