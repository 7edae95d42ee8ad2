import { invoiceFilterShape, type InvoiceFilter } from '@iol/contract';
import { invoicePeriodOf, invoicePeriods, invoiceRangesOn, invoiceStatuses, invoiceTypes } from '@iol/domain';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../api';
import { useStrings } from '../../i18n';
import { Button, DayField, Field, Fill, Row, Segmented, Sheet, TextField, useForm } from '../../ui';
import { FilterChoice } from './filter-choice';
import { strings } from './strings';

export interface FilterProps {
  filter: InvoiceFilter;
  onChange(filter: InvoiceFilter): void;
}

export function FilterSheet({ filter, onChange, onClose }: FilterProps & { onClose(): void }): ReactNode {
  const t = useStrings(strings);
  const today = useToday();
  const ranges = invoiceRangesOn(today);
  const periodLabels = { ...t.shortPeriods, thisYear: today.slice(0, 4), lastYear: ranges.lastYear.to.slice(0, 4) };
  const form = useForm(invoiceFilterShape, { ...ranges.recent, ...filter });
  // The form would read "all", which is no value, as its first value.
  const [status, setStatus] = useState(filter.status);
  const [type, setType] = useState(filter.type);

  function show(chosen: InvoiceFilter): void {
    onChange(chosen);
    onClose();
  }

  const apply = form.submit(({ from, to, number }) => {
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
      <Field label={t.status}>
        <FilterChoice
          label={t.status}
          values={invoiceStatuses}
          labels={t.statuses}
          value={status}
          onChange={setStatus}
        />
      </Field>
      <Field label={t.type}>
        <FilterChoice label={t.type} values={invoiceTypes} labels={t.types} value={type} onChange={setType} />
      </Field>
      <TextField label={t.number} hint={t.numberHint} kind="reference" onSubmit={apply} {...form.field('number')} />
      {Object.values(filter).some(Boolean) && <Button look="plain" label={t.clear} onPress={() => show({})} />}
    </Sheet>
  );
}
