import type { PowerLevel } from '@iol/contract';
import { formatPower, gapOf, missingOf, type Level } from '@iol/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStrings } from '../../i18n';
import { Row, space, Text, themed, useHasLargeText } from '../../ui';
import { strings } from './strings';

const parts = ['available', 'coming', 'missing'] as const;

export const tallestOf = (levels: Level[]): number =>
  Math.max(1, ...levels.map((level) => level.available + gapOf(level)));

/** The available units, then what it takes to reach the target. The parts differ by fill as well as by colour. */
export function LevelBar({ level, scale, upright }: { level: Level; scale: number; upright?: boolean }): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const units = { available: level.available, coming: gapOf(level) - missingOf(level), missing: missingOf(level) };
  return (
    <View style={upright ? styles.upright : [styles.lying, hasLargeText && styles.wide]}>
      {parts.map((part) => {
        const length = { [upright ? 'height' : 'width']: `${(100 * units[part]) / scale}%` };
        return units[part] > 0 && <View key={part} style={[styles[part], length]} />;
      })}
    </View>
  );
}

/** A bar for each power. Screen readers skip it, since its card and the list of powers say the same in words. */
export function LevelChart({ levels }: { levels: PowerLevel[] }): ReactNode {
  const styles = useStyles();
  const scale = tallestOf(levels);
  const places = useHasLargeText() ? [2, 6] : [1, 3, 5, 7];
  const ticks = new Set(places.map((eighths) => Math.floor((levels.length * eighths) / 8)));
  return (
    <View aria-hidden style={styles.chart}>
      {levels.map((level, index) => (
        <View key={level.dioptre} style={styles.column}>
          <LevelBar upright level={level} scale={scale} />
          <View style={styles.axis} />
          {ticks.has(index) && (
            <View style={styles.tickLabel}>
              <View style={styles.tick} />
              <Text variant="badge" colour="muted">
                {formatPower(level.dioptre).slice(0, -2)}
              </Text>
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

export function Legend(): ReactNode {
  const styles = useStyles();
  const { legend } = useStrings(strings);
  return (
    <View aria-hidden style={styles.legend}>
      {parts.map((part) => (
        <Row key={part} gap="xs">
          <View style={[styles[part], styles.swatch]} />
          <Text variant="badge" colour="muted">
            {legend[part]}
          </Text>
        </Row>
      ))}
    </View>
  );
}

const useStyles = themed((colours) => ({
  available: { backgroundColor: colours.brand },
  coming: { borderWidth: 1, borderColor: colours.brand, borderStyle: 'dashed' },
  missing: { borderWidth: 1.5, borderColor: colours.red, backgroundColor: colours.redSoft },
  upright: { height: 64, width: '80%', maxWidth: space.xxl, flexDirection: 'column-reverse' },
  lying: { height: space.m, width: '60%', marginLeft: 'auto', flexDirection: 'row' },
  wide: { width: '100%' },
  chart: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center' },
  axis: { alignSelf: 'stretch', height: 1, backgroundColor: colours.outline },
  tick: { width: 1, height: space.xs, backgroundColor: colours.outline },
  tickLabel: { width: 88, alignItems: 'center' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.m },
  swatch: { width: space.m, height: space.m },
}));
