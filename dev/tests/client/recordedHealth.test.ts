import { DAY, SERVICE_NAMES } from '@midwatch/core';
import { loadRecording, RECORDED_VERSIONS } from '../../fixtures/recordings';
import { failureFrom, kindFrom, replaying } from './clients';

describe.each(RECORDED_VERSIONS)('the health replies of %s', (version) => {
  const given = (name) => replaying(version, name).client;

  it('reads the version', async () => {
    expect(await given('health ok').version()).toBe(version === 'main' ? '1.9.6' : version);
  });

  it.each(SERVICE_NAMES)('passes a healthy %s', async (service) => {
    expect(await given(`health/${service} ok`).health(service)).toMatchObject({ status: 'pass' });
  });

  it('takes every 500 for a server error, however it is labelled', async () => {
    const outages = loadRecording(version).filter(({ response }) => response?.status === 500);
    expect(outages.length).toBeGreaterThan(10);
    for (const { name } of outages) {
      expect(await kindFrom(given(name).health('db'))).toBe('serverError');
    }
  });

  it('reads the drift with its sign', async () => {
    expect(await given('health/time +45s').timeDrift()).toBe(45);
    expect(await given('health/time -45s').timeDrift()).toBe(-45);
  });

  it('reads a certificate, and says why one could not be read', async () => {
    const { client, recorded } = replaying(version, 'health/certificate valid 10 days');
    const { expiresAt, ...rest } = await client.certificate();
    expect(rest).toEqual({ domain: 'appwrite.test', issuer: 'Example Trust' });
    expect(Math.round((expiresAt - Date.parse(recorded.at)) / DAY)).toBe(10);
    expect(await failureFrom(given('health/certificate expired').certificate())).toMatchObject({
      kind: 'refused',
      message: expect.stringContaining('Failed to'),
    });
  });

  it.each([
    ['auth/wrong health', 'keyRejected'],
    ['auth/none health', 'keyRejected'],
    ['auth/expired health', 'keyExpired'],
    ['auth/wrong project health', 'projectNotFound'],
    ['address/without /v1 health', 'routeMissing'],
    ['address/unknown route', 'routeMissing'],
  ])('takes "%s" for %s', async (name, kind) => {
    expect(await kindFrom(given(name).health('db'))).toBe(kind);
    expect(await kindFrom(given(name).proveKey())).toBe(kind);
  });

  it('names a missing scope', async () => {
    expect(await failureFrom(given('scope/without users.read').listUsers())).toMatchObject({
      kind: 'scopeMissing',
      scope: 'users.read',
    });
  });

  it('reads a queue’s size, also from a 503, and never takes a missing route for zero', async () => {
    const depth = async (name) =>
      (await given(`health/queue/mails ${name}`).queues({ only: ['mails'] }))[0];
    if (version === 'main') {
      expect(await depth('empty')).toEqual({ name: 'mails', state: 'notReported' });
      return;
    }
    const names = ['empty', '1200', '6000', '6000 raised threshold'];
    const depths = await Promise.all(names.map(depth));
    expect(depths.map(({ size }) => size)).toEqual([0, 1200, 6000, 6000]);
  });

  it('reads failed jobs, and leaves out a name that the server refuses', async () => {
    const only = ['functions'];
    expect(await given('health/queue/failed/v1-functions 6000').failedJobs({ only })).toEqual({
      functions: 6000,
    });
    expect(await given('health/queue/failed bad name').failedJobs({ only })).toEqual({});
  });
});
