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
