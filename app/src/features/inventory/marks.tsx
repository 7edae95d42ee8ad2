import { markOf, stockMarks, stockMarkWords, type StockMark, type Unit, type UnitStatus } from '@iol/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../api';
import { useStrings, useWords } from '../../i18n';
import { Badge, space, type Tone } from '../../ui';
import { strings } from './strings';

const markTones: Record<StockMark, Tone> = {
  recalled: 'red',
  expired: 'red',
  pendingReturn: 'neutral',
  expiring: 'amber',
};

/** A badge for each mark that has units, the gravest first. */
export function useMarkBadges(counts: Partial<Record<StockMark, number>>): { label: string; tone: Tone }[] {
  const t = useStrings(strings);
  return stockMarks
    .filter((mark) => counts[mark])
    .map((mark) => ({ label: t.marked[mark](counts[mark] ?? 0), tone: markTones[mark] }));
}

const statusTones: Partial<Record<UnitStatus, Tone>> = { in_stock: 'green', missing: 'red', damaged: 'red' };

export function StatusBadge({ status }: { status: UnitStatus }): ReactNode {
  return <Badge tone={statusTones[status]} label={useWords().unitStatus[status]} />;
}

/** A marked unit never shows the green "in stock". A recall shows in every status. */
export function UnitBadges({ unit }: { unit: Unit }): ReactNode {
  const markWords = useStrings(stockMarkWords);
  const today = useToday();
  const mark = unit.recalled ? 'recalled' : markOf(unit, today);
  return (
    <>
      {!(mark && unit.status === 'in_stock') && <StatusBadge status={unit.status} />}
      {mark && mark !== 'pendingReturn' && <Badge tone={markTones[mark]} label={markWords[mark]} />}
    </>
  );
}

/** Fills a row with its text, and badges at the end that drop below when there is no room. */
export function MarkedLine({ badges, children }: { badges: ReactNode; children: ReactNode }): ReactNode {
  return (
    <View style={[styles.wrapping, styles.line]}>
      <View style={styles.text}>{children}</View>
      <View style={styles.wrapping}>{badges}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
  line: { flex: 1 },
  text: { flexGrow: 1, maxWidth: '100%' },
});
