import { periodShape, type Period } from '@iol/contract';
import { firstOfMonth, formatDay } from '@iol/domain';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../api';
import { useCommonStrings, useStrings } from '../../i18n';
import { Button, DayField, ListCard, ListRow, Sheet, Text, useForm } from '../../ui';
import { strings } from './strings';

interface Props {
  period: Period;
  onChange(period: Period): void;
}

function PeriodSheet({ period, onChange }: Props): ReactNode {
  const t = useStrings(strings);
  const today = useToday();
  const form = useForm(periodShape, { from: firstOfMonth(today), to: today, ...period });
  return (
    <Sheet
      title={t.dates}
      onClose={() => onChange(period)}
      footer={<Button label={t.apply} onPress={form.submit(onChange)} />}
    >
      <DayField byYear label={t.from} {...form.field('from')} />
      <DayField byYear label={t.to} {...form.field('to')} />
      <Button look="plain" label={t.anyDate} onPress={() => onChange({})} />
    </Sheet>
  );
}

export function PeriodRow({ period, onChange }: Props): ReactNode {
  const t = useStrings(strings);
  const { change } = useCommonStrings();
  const [isChoosing, setChoosing] = useState(false);
  const { from, to } = period;

  function choose(chosen: Period): void {
    onChange(chosen);
    setChoosing(false);
  }

  return (
    <>
      <ListCard>
        <ListRow
          title={from && to ? `${formatDay(from)} – ${formatDay(to)}` : t.anyDate}
          onPress={() => setChoosing(true)}
          trailing={
            <Text variant="label" colour="brand">
              {change}
            </Text>
          }
        />
      </ListCard>
      {isChoosing && <PeriodSheet period={period} onChange={choose} />}
    </>
  );
}
