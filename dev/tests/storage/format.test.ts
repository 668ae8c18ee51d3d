import { queueOverviewOf, snapshotOf } from '@midwatch/state';
import { launch, stored, storedPhone, TRUE_STATUSES } from './storedFleet';

// The fixture is what users have on their phones. If this fails, migrate it; never rewrite it.

const statesNamed = (ending) =>
  Object.entries(stored.records)
    .filter(([name]) => name.endsWith(ending))
    .map(([, text]) => JSON.parse(text).state);

test('stored format 1 opens whole: servers, keys, settings, verdicts and queue history', async () => {
  const phone = storedPhone();
  const reads = jest.spyOn(phone.storage, 'getString');
  const { runtime, servers, settings, statuses, notices, watch } = await launch(phone);

  expect(servers).toMatchObject(statesNamed('/server'));
  expect(Object.fromEntries(phone.vault.keys)).toEqual(stored.vault);
  expect([settings.getState()]).toMatchObject(statesNamed('settings'));
  expect(statuses()).toEqual(TRUE_STATUSES);
  for (const { id } of servers) {
    expect([snapshotOf(runtime, id)]).toMatchObject(statesNamed(`${id}/snapshot`));
  }

  await watch();
  const [mails] = queueOverviewOf(runtime, servers[0], Date.now()).reports;
  expect(mails.recent.map(({ size }) => size)).toEqual(
    expect.arrayContaining([900, 1000, 1100, 1201, 1301]),
  );
  expect(mails.failedJobs).toMatchObject({ count: 20, rise: 8 });
  expect([statuses(), notices()]).toEqual([TRUE_STATUSES, []]);

  const holdingData = Object.keys(stored.records).filter((name) => !name.startsWith('key-handle/'));
  expect(reads.mock.calls.flat()).toEqual(expect.arrayContaining(holdingData));
});
