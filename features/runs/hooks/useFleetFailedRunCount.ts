import { totalRuns } from '@midwatch/core';
import { useCountReadings } from '@midwatch/state';
import { formatAmount } from '../../common';
import { useOpenServers } from './useOpenServers';

/** The fleet's failed runs as a pill's detail, such as "19" or "5,000+". Undefined if none is known. */
export function useFleetFailedRunCount(): string | undefined {
  const readings = useCountReadings(useOpenServers().open);
  const functions = readings.flatMap((reading) =>
    reading.state === 'read' && !reading.silence ? reading.counts.functions : [],
  );
  const failed = totalRuns(functions, 'failed');
  return failed.count > 0 ? formatAmount(failed) : undefined;
}
