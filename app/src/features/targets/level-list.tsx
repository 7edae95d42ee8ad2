import type { PowerLevel } from '@iol/contract';
import { formatPower, missingOf } from '@iol/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStrings } from '../../i18n';
import { Card, Row, Text } from '../../ui';
import { LevelBar, tallestOf } from './level-bars';
import { strings } from './strings';

/** Each power's bar, with its figures in words. */
export function LevelList({ levels }: { levels: PowerLevel[] }): ReactNode {
  const t = useStrings(strings);
  const scale = tallestOf(levels);
  return (
    <Card>
      {levels.map((level) => {
        const figures = { ...level, missing: missingOf(level) };
        const remarks = (['target', 'coming', 'missing'] as const)
          .filter((name) => figures[name] > 0)
          .map((name) => t[name](figures[name]));
        return (
          <View key={level.dioptre} accessible>
            <Row wrap gap="xs">
              <Text variant="strong">{formatPower(level.dioptre)}</Text>
              <LevelBar level={level} scale={scale} />
            </Row>
            <Text variant="caption" colour={figures.missing > 0 ? 'red' : 'muted'}>
              {[t.available(level.available), ...remarks].join(', ')}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}
