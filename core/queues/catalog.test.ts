import { countsFailedJobs, releaseOf } from './catalog';
import { queueCommands } from './commands';

it.each([
  ['1.7.4', false],
  ['1.8.1', true],
  ['1.9.0', true],
  ['1.9.6', false],
])("trusts the failed count of %s's databases queue: %s", (version, trusted) => {
  expect(countsFailedJobs(releaseOf(version, true), 'databases')).toBe(trusted);
});

it('tells main from 1.9.6 by its lack of depth routes', () => {
  const [released, main] = [releaseOf('1.9.6', true), releaseOf('1.9.6', false)];
  for (const name of ['audits', 'statsUsage', 'statsResources']) {
    expect([countsFailedJobs(released, name), countsFailedJobs(main, name)]).toEqual([true, false]);
  }
  expect(countsFailedJobs(released, 'notifications')).toBe(false);
  expect(countsFailedJobs(main, 'notifications')).toBe(true);
  expect(releaseOf('1.8.1', false).isMain).toBe(false);
});

it("names the queue's own worker and list", () => {
  expect(queueCommands('statsUsage', false)).toEqual({
    logs: 'docker compose logs --tail 100 appwrite-worker-stats-usage',
    restart: 'docker compose restart appwrite-worker-stats-usage',
    retry: 'docker compose exec appwrite queue-retry --name=v1-stats-usage --limit=1000000000',
  });
  expect(queueCommands('databases', false).retry).toContain('--name=database_db_main ');
});

it('names the one worker that main has', () => {
  expect(queueCommands('mails', true).restart).toBe('docker compose restart appwrite-worker');
});
