type Extent = readonly [number, number];

export interface Scale {
  (value: number): number;
  domain: Extent;
  range: Extent;
}

/** d3-scale would bring its time, colour and format packages along. A flat series maps to the middle. */
export function linearScale(domain: Extent, range: Extent): Scale {
  const [[from, to], [start, end]] = [domain, range];
  const share = (value: number): number => (from === to ? 0.5 : (value - from) / (to - from));
  return Object.assign((value: number) => start + share(value) * (end - start), { domain, range });
}

const MOST_STEPS = 4;

/** Round figures for an axis, from 0 to the first that reaches `highest`. */
export function axisLevels(highest: number): number[] {
  const magnitude = 10 ** Math.floor(Math.log10(highest / MOST_STEPS));
  const step =
    magnitude * ([1, 2, 5].find((round) => round * magnitude * MOST_STEPS >= highest) ?? 10);
  return Array.from({ length: Math.ceil(highest / step) + 1 }, (_, index) => index * step);
}
