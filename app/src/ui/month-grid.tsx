import { plusMonths, spellDay, spellMonth, weeksOfMonth, type Day } from '@iol/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useToday } from '../api';
import { useCommonStrings, useLanguage } from '../i18n';
import { IconButton } from './button';
import { Card } from './card';
import { Fill, Row } from './layout';
import { Bar, Text } from './text';
import { radius, space, TARGET, themed } from './theme';
import { Touchable } from './touchable';

export interface DayMark {
  /** For screen readers. */
  label: string;
  /** A red dash in place of the dot. */
  isUrgent?: boolean;
}

interface Props {
  /** Any day of the month to show. */
  month: Day;
  onMonthChange(month: Day): void;
  selected: Day | undefined;
  onSelect(day: Day): void;
  earliest?: Day;
  /** Adds steps of a year, for dates far from today. */
  byYear?: boolean;
  markOf?(day: Day): DayMark | undefined;
}

function DayCell({ day, selected, onSelect, earliest = day, markOf }: Props & { day: Day }): ReactNode {
  const styles = useStyles();
  const isToday = day === useToday();
  const isSelected = day === selected;
  const mark = markOf?.(day);
  const label = [spellDay(day, useLanguage()), mark?.label].filter(Boolean).join(', ');
  const colour = isSelected ? 'onFill' : day < earliest ? 'outline' : 'ink';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      disabled={day < earliest}
      onPress={() => onSelect(day)}
      style={[styles.cell, styles.day, isToday && styles.today, isSelected && styles.filled]}
    >
      <Text variant={isSelected || isToday ? 'strong' : 'body'} colour={colour}>
        {Number(day.slice(8))}
      </Text>
      <View
        style={[
          styles.dot,
          mark && styles.filled,
          mark?.isUrgent && styles.dash,
          mark && isSelected && styles.dotOnFill,
        ]}
      />
    </Touchable>
  );
}

export function MonthSwitch({
  month,
  onMonthChange,
  byYear,
}: Pick<Props, 'month' | 'onMonthChange' | 'byYear'>): ReactNode {
  const styles = useStyles();
  const t = useCommonStrings();
  const step = (months: number) => (): void => onMonthChange(plusMonths(month, months));
  return (
    <View style={styles.header}>
      <Fill minWidth={110}>
        <Text variant="strong" aria-live="polite">
          {spellMonth(month, useLanguage())}
        </Text>
      </Fill>
      <Row gap="none">
        {byYear && <IconButton icon={ChevronsLeft} label={t.previousYear} onPress={step(-12)} />}
        <IconButton icon={ChevronLeft} label={t.previousMonth} onPress={step(-1)} />
        <IconButton icon={ChevronRight} label={t.nextMonth} onPress={step(1)} />
        {byYear && <IconButton icon={ChevronsRight} label={t.nextYear} onPress={step(12)} />}
      </Row>
    </View>
  );
}

export function MonthGrid(props: Props): ReactNode {
  const styles = useStyles();
  const t = useCommonStrings();
  const { month } = props;
  const title = spellMonth(month, useLanguage());
  return (
    <Bar>
      <Card flush>
        <MonthSwitch {...props} />
        <View aria-hidden style={styles.week}>
          {t.weekdayInitials.map((initial, index) => (
            <View key={index} style={styles.cell}>
              <Text variant="caption">{initial}</Text>
            </View>
          ))}
        </View>
        <View role="radiogroup" aria-label={title} style={styles.weeks}>
          {weeksOfMonth(month).map((week, row) => (
            <View key={row} style={styles.week}>
              {week.map((day, index) =>
                day ? <DayCell key={day} {...props} day={day} /> : <View key={index} style={styles.cell} />,
              )}
            </View>
          ))}
        </View>
      </Card>
    </Bar>
  );
}

const useStyles = themed((colours) => ({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingLeft: space.l },
  weeks: { paddingTop: space.xs, paddingBottom: space.s },
  week: { flexDirection: 'row', paddingHorizontal: space.s },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  day: { minHeight: TARGET, paddingTop: 5, borderRadius: radius.small },
  today: { backgroundColor: colours.brandSoft },
  filled: { backgroundColor: colours.brand },
  dot: { width: 6, height: 6, borderRadius: radius.pill },
  dash: { width: space.l, backgroundColor: colours.red },
  dotOnFill: { backgroundColor: colours.onFill },
}));
