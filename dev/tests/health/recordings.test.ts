import { SECOND } from '@midwatch/core';
import { RECORDED_VERSIONS, recordedResponse } from '../../fixtures/recordings';
import { createReplay, RECORDED_PROJECT } from '../../server/replay';
import { createFleet } from './fleet';

async function verdictOn({ fetch }) {
  const fleet = createFleet({ fetch });
  const recorded = { endpoint: 'https://replay.test/v1', projectId: RECORDED_PROJECT, key: 'any' };
  const { verdict } = await fleet.save(recorded);
  await fleet.watch(11 * SECOND);
  return verdict();
}

describe.each(RECORDED_VERSIONS)('the recorded replies of %s', (version) => {
  test.each([
    ['ok', 'healthy'],
    ['1200', version === 'main' ? 'healthy' : 'degraded'],
    ['exactly 5000', version === 'main' ? 'healthy' : 'degraded'],
    ['valid 10 days', 'degraded'],
    ['self-signed', 'healthy'],
    ['ntp refused', 'healthy'],
    ['redis down', 'down'],
    ['redis frozen', 'down'],
    ['db down', 'down'],
  ])('named "%s" give %s', async (name, status) => {
    expect((await verdictOn(createReplay(version, name))).status).toBe(status);
  });

  test.each([
    ['auth/wrong health/db', 'noAccess', 'keyRejected'],
    ['auth/expired health/db', 'noAccess', 'keyExpired'],
    ['auth/wrong project health', 'noAccess', 'projectNotFound'],
    ['address//v1 twice', 'somethingElse', 'routeMissing'],
  ])('named "%s" give Unknown', async (name, type, kind) => {
    const verdict = await verdictOn({ fetch: async () => recordedResponse(version, name) });
    expect(verdict).toMatchObject({ status: 'unknown', reasons: [{ type, failure: { kind } }] });
  });
});
