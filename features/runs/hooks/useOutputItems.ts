import { cutIntoRows, type RunOutput, type TextSpan } from '@midwatch/core';
import { useMemo } from 'react';

export type OutputItem =
  | { kind: 'title'; part: keyof RunOutput }
  | { kind: 'text'; part: keyof RunOutput; row: TextSpan; first: boolean; last: boolean }
  | { kind: 'unfold' | 'find' | 'noLogs' };

/** Longer errors are folded to the row that names the cause, or nobody would reach the logs under them. */
const FOLD_FROM_ROWS = 8;
/** With more rows than this, stepping through matches would scroll the find field away. */
const ROWS_ON_ONE_SCREEN = 2;

function textItems(part: keyof RunOutput, rows: readonly TextSpan[]): OutputItem[] {
  return rows.map((row, at) => ({
    kind: 'text',
    part,
    row,
    first: at === 0,
    last: at === rows.length - 1,
  }));
}

/** Lays a run's errors and logs out as the items of one list. With `pinsFind`, the find field is not among them. */
export function useOutputItems(
  { errors, logs }: RunOutput,
  causeAt: number,
  unfolded: boolean,
): { items: OutputItem[]; pinsFind: boolean } {
  return useMemo(() => {
    const [errorRows, logRows] = [cutIntoRows(errors), cutIntoRows(logs)];
    const rowCount = errorRows.length + logRows.length;
    const pinsFind = rowCount > ROWS_ON_ONE_SCREEN;
    const folded = !unfolded && errorRows.length >= FOLD_FROM_ROWS;
    const items: (OutputItem | false)[] = [
      errorRows.length > 0 && { kind: 'title', part: 'errors' },
      ...textItems(
        'errors',
        folded ? errorRows.filter(({ end }) => end > causeAt).slice(0, 1) : errorRows,
      ),
      folded && { kind: 'unfold' },
      { kind: 'title', part: 'logs' },
      !pinsFind && rowCount > 0 && { kind: 'find' },
      ...textItems('logs', logRows),
      logRows.length === 0 && { kind: 'noLogs' },
    ];
    return { items: items.filter((item) => item !== false), pinsFind };
  }, [errors, logs, causeAt, unfolded]);
}
