import type { QueueName } from './catalog';
import type { FailedJobCounts } from './failedJobs';
import type { QueueSamples } from './history';

/** All that the device remembers of one queue. */
export interface QueueHistory {
  samples: QueueSamples;
  failedCounts: FailedJobCounts;
}

export type QueueHistories = Partial<Record<QueueName, QueueHistory>>;
