import type { PowerLevel } from '@iol/contract';
import { formatCylinder, formatPower, holesOf, missingOf, type PowerSeries } from '@iol/domain';
import type { ReactNode } from 'react';
import { useCommonStrings, useStrings } from '../../i18n';
import { Badge, Card, Chevron, Fill, Row, Text } from '../../ui';
import { LevelChart } from './level-bars';
import { strings } from './strings';

const HOLES_NAMED = 3;

export type Series = PowerSeries<PowerLevel>;

export const nameSeries = ({ model, cylinder }: Series): string => `${model} ${formatCylinder(cylinder)}`.trim();

export function SeriesCard({ series, onPress }: { series: Series; onPress(): void }): ReactNode {
  const t = useStrings(strings);
  const { outOf } = useCommonStrings();
  const { levels } = series;
  const holes = holesOf(levels);
  const available = t.available(levels.reduce((sum, level) => sum + level.available, 0));
  const noHoles = levels.some(({ target }) => target > 0) ? t.complete : t.noTargets;

  return (
    <Card gap="s" onPress={onPress}>
      <Row>
        <Fill>
          <Text variant="strong">{nameSeries(series)}</Text>
          <Text variant="caption">{`${available} · ${holes.length > 0 ? t.holes(holes.length) : noHoles}`}</Text>
        </Fill>
        <Chevron />
      </Row>
      <LevelChart levels={levels} />
      {holes.length > 0 && (
        <Row wrap gap="xs">
          {holes.slice(0, HOLES_NAMED).map((hole) => (
            <Badge
              key={hole.dioptre}
              tone={missingOf(hole) > 0 ? 'red' : 'brand'}
              label={`${formatPower(hole.dioptre)}: ${outOf(hole.available, hole.target)}`}
            />
          ))}
          {holes.length > HOLES_NAMED && <Badge label={t.moreHoles(holes.length - HOLES_NAMED)} />}
        </Row>
      )}
    </Card>
  );
}
