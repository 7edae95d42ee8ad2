import { formatDay, invoicePeriodOf, invoiceRangesOn, invoiceStatuses } from '@iol/domain';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useToday } from '../../api';
import { useStrings } from '../../i18n';
import { ListCard, ListRow, Text } from '../../ui';
import { FilterChoice } from './filter-choice';
import { FilterSheet, type FilterProps } from './filter-sheet';
import { strings } from './strings';

// Below this the statuses would take a second line from the list, so only the form offers them.
const WIDTH_FOR_STATUSES = 384;

/** Says which invoices are listed, and opens the form that changes it. */
export function FilterBar({ filter, onChange }: FilterProps): ReactNode {
  const t = useStrings(strings);
  const today = useToday();
  const { width, fontScale } = useWindowDimensions();
  const showsStatuses = width / fontScale >= WIDTH_FOR_STATUSES;
  const [isOpen, setOpen] = useState(false);
  const { from, to, status, type, number } = { ...invoiceRangesOn(today).recent, ...filter };
  const period = invoicePeriodOf({ from, to }, today);
  const terms = [!showsStatuses && status && t.statuses[status], type && t.types[type], number && t.numbered(number)];
  return (
    <>
      <ListCard>
        <ListRow
          title={period ? t.periods[period] : t.chosenDates}
          subtitle={`${formatDay(from)} – ${formatDay(to)}\n${terms.filter(Boolean).join(' · ')}`.trim()}
          trailing={
            <Text variant="label" colour="brand">
              {t.filters}
            </Text>
          }
          onPress={() => setOpen(true)}
        />
      </ListCard>
      {showsStatuses && (
        <FilterChoice
          label={t.status}
          values={invoiceStatuses}
          labels={t.statuses}
          value={status}
          onChange={(chosen) => onChange({ ...filter, status: chosen })}
        />
      )}
      {isOpen && <FilterSheet filter={filter} onChange={onChange} onClose={() => setOpen(false)} />}
    </>
  );
}
