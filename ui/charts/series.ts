import { area, curveMonotoneX, line } from 'd3-shape';

export interface ChartPoint {
  at: number;
  size: number;
}

/** Unbroken runs of points, oldest first. Nothing is drawn between two runs. */
export type Stretches = readonly (readonly ChartPoint[])[];

interface Scales {
  x: (at: number) => number;
  y: (size: number) => number;
}

/** A monotone curve never overshoots, so it shows no value that was not reached. */
export function linePath(stretches: Stretches, { x, y }: Scales): string {
  const draw = line<ChartPoint>(
    ({ at }) => x(at),
    ({ size }) => y(size),
  ).curve(curveMonotoneX);
  return stretches.map((points) => draw(points)).join('');
}

export function areaPath(stretches: Stretches, { x, y }: Scales): string {
  const draw = area<ChartPoint>(
    ({ at }) => x(at),
    y(0),
    ({ size }) => y(size),
  ).curve(curveMonotoneX);
  return stretches.map((points) => draw(points)).join('');
}

export function clipStretches(stretches: Stretches, from: number): Stretches {
  return stretches
    .map((points) => points.filter(({ at }) => at >= from))
    .filter((points) => points.length > 0);
}

/** The spans between `from` and `to` that no stretch covers. */
export function gapsOf(stretches: Stretches, from: number, to: number): [number, number][] {
  const starts = [...stretches.map((points) => points[0]?.at ?? to), to];
  return starts
    .map((start, index): [number, number] => [
      Math.max(from, stretches[index - 1]?.at(-1)?.at ?? from),
      start,
    ])
    .filter(([start, end]) => end > start);
}

export function nearestPoint(stretches: Stretches, at: number): ChartPoint | undefined {
  return stretches.flat().sort((a, b) => Math.abs(a.at - at) - Math.abs(b.at - at))[0];
}
