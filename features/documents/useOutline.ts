import { type JsonObject, outlineJson, type OutlineLine } from '@midwatch/core';
import { useMemo, useState } from 'react';

interface Outline {
  lines: OutlineLine[];
  toggle: (lineId: string) => void;
}

export function useOutline(data: JsonObject | undefined): Outline {
  const [unfoldedIds, setUnfoldedIds] = useState<ReadonlySet<string>>(new Set());
  return {
    lines: useMemo(() => outlineJson(data ?? {}, unfoldedIds), [data, unfoldedIds]),
    toggle: (lineId) =>
      setUnfoldedIds((before) => {
        const after = new Set(before);
        if (!after.delete(lineId)) after.add(lineId);
        return after;
      }),
  };
}
