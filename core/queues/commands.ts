import { type QueueName, QUEUES } from './catalog';

interface QueueCommands {
  logs: string;
  restart: string;
  retry: string;
}

/**
 * Through 1.9.6 a retry that reaches its limit drops one failed job, and more may have failed by
 * the time the command is run. So the limit lies far above any real count.
 */
const RETRY_LIMIT = 1_000_000_000;

/** Made from the catalog alone, so that no text from a server can reach a shell. */
export function queueCommands(name: QueueName, isMain: boolean): QueueCommands {
  const { worker, listName } = QUEUES[name];
  const container = isMain ? 'appwrite-worker' : `appwrite-worker-${worker}`;
  return {
    logs: `docker compose logs --tail 100 ${container}`,
    restart: `docker compose restart ${container}`,
    retry: `docker compose exec appwrite queue-retry --name=${listName} --limit=${RETRY_LIMIT}`,
  };
}
