import type { Optics } from './product';

export const MAX_TARGET = 50;

export interface Level {
  available: number;
  /** Ordered or in transit, and not for a surgery. */
  coming: number;
  target: number;
}

/** How many units the shelf lacks today. */
export const gapOf = ({ available, target }: Level): number => Math.max(target - available, 0);

/** How many it will still lack once everything on its way has come. */
export const missingOf = (level: Level): number => Math.max(gapOf(level) - level.coming, 0);

export const countMissing = (levels: Level[]): number => levels.reduce((sum, level) => sum + missingOf(level), 0);

/** The powers under their target: those with nothing on the shelf first, then the widest gaps. */
export function holesOf<Each extends Level>(levels: Each[]): Each[] {
  return levels
    .filter((level) => gapOf(level) > 0)
    .sort((one, other) => Math.sign(one.available) - Math.sign(other.available) || gapOf(other) - gapOf(one));
}

/** A model's powers at one cylinder. */
export interface PowerSeries<Each> extends Pick<Optics, 'model' | 'cylinder'> {
  levels: Each[];
}

/** The levels come ordered by model and cylinder. */
export function seriesOf<Each extends Optics>(levels: Each[]): PowerSeries<Each>[] {
  const series: PowerSeries<Each>[] = [];
  for (const level of levels) {
    const { model, cylinder } = level;
    const last = series.at(-1);
    if (last?.model === model && last.cylinder === cylinder) last.levels.push(level);
    else series.push({ model, cylinder, levels: [level] });
  }
  return series;
}
