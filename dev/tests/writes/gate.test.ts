import { MINUTE, SECOND } from '@midwatch/core';
import {
  changesOf,
  clientFor,
  deleteDocument,
  editServer,
  isAnswering,
  removeServer,
  renewHealth,
  settingsOf,
  turnWriteModeOff,
  turnWriteModeOn,
  updatePresence,
} from '@midwatch/state';
import fc from 'fast-check';
import { createTestRuntime, memoryVault } from '../support/runtime';
import { createOperator, isWrite } from './operator';

const SHOP = {
  pages: [
    { $id: 'p1', n: 1 },
    { $id: '0', n: 2 },
  ],
};

beforeEach(() =>
  jest.useFakeTimers({
    advanceTimers: 1,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  }),
);
afterEach(() => jest.useRealTimers());

const set = (runtime, ...steps) => steps.forEach((step) => settingsOf(runtime).setState(step));

test.each([
  ['turning it off', 'off', ({ runtime }) => turnWriteModeOff(runtime)],
  ['ten minutes', 'off', () => jest.advanceTimersByTime(10 * MINUTE)],
  ['ten minutes asleep', 'off', () => jest.setSystemTime(Date.now() + 10 * MINUTE)],
  ['a clock set back', 'off', () => jest.setSystemTime(Date.now() - MINUTE)],
  [
    'sleep, with the clock then set back to just after it began',
    'off',
    () => {
      jest.spyOn(performance, 'now').mockReturnValue(performance.now() + MINUTE);
      jest.setSystemTime(Date.now() + 5 * SECOND);
    },
  ],
  [
    'a lapse, even one made good',
    'off',
    ({ runtime }) => set(runtime, { isPro: false }, { isPro: true }),
  ],
  [
    'a switch, even there and back',
    'off',
    ({ runtime, server }) =>
      set(runtime, { activeServerId: 'other' }, { activeServerId: server.id }),
  ],
  [
    'an edit of the server',
    'off',
    ({ runtime, server }) => editServer(runtime, server, server, null),
  ],
  ['locking', 'locked', ({ runtime }) => updatePresence(runtime, { locked: true })],
  ['going offline', 'offline', ({ runtime }) => updatePresence(runtime, { online: false })],
  [
    'a check that the server did not answer',
    'silent',
    ({ runtime, server, standIn }) => {
      standIn.state.fault = ({ path }) => (path.includes('health') ? 'reset' : null);
      return renewHealth(runtime, server);
    },
  ],
])('nothing is written after %s', async (_event, block, happen) => {
  const operator = await createOperator(SHOP);
  await operator.edit('pages/p1', { n: 2 });
  const opened = await operator.preview('pages/p1');
  await happen(operator);

  expect(await operator.save(opened, { n: 3 })).toEqual({ kind: 'blocked', block });
  expect(await operator.confirmDelete(opened)).toEqual({ kind: 'blocked', block });
  expect(await operator.undo()).toEqual({ kind: 'blocked', block });
  expect(operator.writes()).toHaveLength(1);
});

test('the gate is checked after the key has been fetched, as the request leaves', async () => {
  const vault = memoryVault();
  const operator = await createOperator(SHOP, { vault });
  const opened = await operator.open('pages/p1');
  const { read } = vault;
  vault.read = jest
    .fn(read)
    .mockImplementationOnce(read)
    .mockImplementationOnce((keyRef) => {
      turnWriteModeOff(operator.runtime);
      return read(keyRef);
    });

  expect(await operator.save(opened, { n: 2 })).toEqual({ kind: 'blocked', block: 'off' });
  expect([operator.writes(), operator.changes()]).toEqual([[], []]);
});

test('a relaunch starts with write mode off and no changes', async () => {
  const operator = await createOperator(SHOP);
  await operator.edit('pages/p1', { n: 2 });
  const preview = await operator.preview('pages/p1');

  const relaunched = createTestRuntime(operator.runtime.services);
  await renewHealth(relaunched, operator.server);
  expect(await deleteDocument(relaunched, preview)).toEqual({
    kind: 'blocked',
    block: 'off',
  });
  expect(changesOf(relaunched).getState()).toEqual([]);
});

test.each([
  ['removed', (runtime, server) => removeServer(runtime, server)],
  [
    'moved',
    (runtime, server) => editServer(runtime, server, { ...server, projectId: 'other' }, null),
  ],
])('a %s server takes its changes with it', async (_fate, happen) => {
  const operator = await createOperator(SHOP);
  const { change } = await operator.remove('pages/p1');
  await happen(operator.runtime, operator.server);
  expect(operator.changes()).toEqual([]);
  expect((await operator.undo(change)).kind).toBe('blocked');
});

test.each(['', '0', '.', '..', 'p1/..', '../../pages', 'p1?x=', '%2e', 'p1#'])(
  'the ID "%s" sends no write, whether a link or a server supplies it',
  async (id) => {
    const operator = await createOperator(SHOP, { version: '1.8.1' });
    await expect(operator.remove(`pages/${id}`)).rejects.toThrow('unsafeId');

    const body = JSON.stringify({
      $id: id,
      $createdAt: '',
      $updatedAt: '',
      $permissions: [],
      n: 1,
    });
    operator.standIn.state.fault = ({ path }) =>
      path.endsWith('/p1') ? { status: 200, body } : null;
    expect((await operator.remove('pages/p1')).failure.kind).toBe('unsafeId');
    expect((await operator.edit('pages/p1', { n: 5 })).failure.kind).toBe('unsafeId');
    expect(operator.writes()).toEqual([]);
  },
);

test('under random switches, clock changes and lapses, writes leave only in write mode', async () => {
  const which = fc.constantFrom(0, 1);
  const step = (kind, value, weight = 1) => ({
    weight,
    arbitrary: fc.tuple(fc.constant(kind), value),
  });
  const event = fc.oneof(
    step('turnOn', which, 5),
    step('turnOff', which),
    step('switch', which),
    step('pro', fc.constantFrom(true, true, false)),
    step('wait', fc.integer({ min: 1, max: 700 }), 2),
    step('setClock', fc.integer({ min: -900, max: 900 })),
  );
  // Each event strikes while a save is under way, after that save has asked for the key so often.
  const turn = fc.record({ event, saveTo: which, afterKeyReads: fc.constantFrom(0, 1, 2) });
  const seen = { sent: 0, blocked: 0 };

  await fc.assert(
    fc.asyncProperty(fc.array(turn, { minLength: 15, maxLength: 25 }), async (turns) => {
      const vault = memoryVault();
      const operator = await createOperator(SHOP, { vault });
      const { runtime } = operator;
      const hosts = [operator, await operator.connect('other.test')];
      const { target } = await operator.open('pages/p1');
      const model = { active: 0, isPro: true, bound: 0, leftSec: 600 };

      const happen = ([kind, value]) => {
        if (kind === 'turnOn') turnWriteModeOn(runtime, hosts[value].server.id);
        if (kind === 'turnOff') turnWriteModeOff(runtime);
        if (kind === 'switch')
          set(runtime, { activeServerId: hosts[(model.active = value)].server.id });
        if (kind === 'pro') set(runtime, { isPro: (model.isPro = value) });
        if (kind === 'wait') jest.advanceTimersByTime(value * SECOND);
        if (kind === 'setClock') jest.setSystemTime(Date.now() + value * SECOND);

        if (kind === 'turnOn' && value === model.active)
          Object.assign(model, { bound: value, leftSec: 600 });
        if (kind === 'wait') model.leftSec -= value;
        const isOver = kind === 'turnOff' || model.leftSec <= 0;
        if (isOver || !model.isPro || model.bound !== model.active) model.bound = null;
      };
      const strays = [];
      hosts.forEach(({ standIn }, index) => {
        standIn.state.fault = (request) => {
          if (isWrite(request) && model.bound !== index) strays.push(request);
          return null;
        };
      });

      const { read } = vault;
      for (const [n, { event, saveTo, afterKeyReads }] of turns.entries()) {
        const { server } = hosts[saveTo];
        if (!isAnswering(runtime, server)) await renewHealth(runtime, server);
        const document = await clientFor(runtime, server).getDocument(target.path);
        const due = [event];
        let keyReads = 0;
        vault.read = (keyRef) => {
          if (++keyReads === afterKeyReads) due.splice(0).forEach(happen);
          return read(keyRef);
        };
        if (afterKeyReads === 0) due.splice(0).forEach(happen);
        const opened = { target: { ...target, serverId: server.id }, document };
        const { kind } = await operator.save(opened, { n: 100 + n });
        seen[kind === 'done' ? 'sent' : 'blocked'] += 1;
        vault.read = read;
        due.forEach(happen);
      }
      turnWriteModeOff(runtime);
      expect(strays).toEqual([]);
    }),
    { seed: 6, numRuns: 40 },
  );
  expect(Math.min(seen.sent, seen.blocked)).toBeGreaterThan(50);
});
