import { readSavedKeys } from '@midwatch/state/servers/keys';
import { launch, stored, storedPhone, TRUE_STATUSES } from './storedFleet';

const NAMES = Object.keys(stored.records);
const recordHolding = (text) => NAMES.find((name) => stored.records[name].includes(text));
const SHOP = recordHolding('"Shop"');

const DAMAGES = {
  'cut short': (text) => text.slice(0, -9),
  emptied: () => '',
  'holding other types': (text) => text.replace(/(?<!version)":(\d+|true)\b/g, '":"$1"'),
  'from a later format': (text) => text.replace('"version":1', '"version":99'),
};

/** Queue records are alike, so one of them meets every damage and the others one each. */
const CASES = NAMES.flatMap((name, index) => {
  const damages = Object.keys(DAMAGES);
  const isOneOfMany = /queue\/(?!mails)|key-handle/.test(name);
  return (isOneOfMany ? [damages[index % damages.length]] : damages).map((how) => [name, how]);
});

function refuseWrites({ storage }, isRefused) {
  const { set } = storage;
  const refused = [];
  storage.set = (name, text) => {
    if (!isRefused(name)) return set(name, text);
    refused.push(name);
    throw new Error('disk full');
  };
  return refused;
}

test('a damaged record costs no other, raises a notice and makes no server Healthy', async () => {
  for (const [name, how] of CASES) {
    const phone = storedPhone();
    phone.storage.set(name, DAMAGES[how](stored.records[name]));
    const app = await launch(phone);
    const healthyAtLaunch = Object.keys(app.statuses()).filter(
      (server) => app.statuses()[server] === 'healthy',
    );
    await app.watch();

    const survivors = Object.entries(TRUE_STATUSES).filter(
      ([server]) => recordHolding(`"${server}"`) !== name,
    );
    expect({
      damage: [name, how],
      falselyHealthy: healthyAtLaunch.filter((server) => TRUE_STATUSES[server] !== 'healthy'),
      statuses: app.statuses(),
      notices: app.notices(),
      autoLock: app.settings.getState().autoLock,
    }).toEqual({
      damage: [name, how],
      falselyHealthy: [],
      statuses: Object.fromEntries(survivors),
      // Only a handle's name is ever read.
      notices: name.startsWith('key-handle/') ? [] : ['unreadable'],
      autoLock: true,
    });
  }
});

test('whichever write fails, the checks go on with a notice, and a relaunch loses no server', async () => {
  for (let nth = 1; ; nth++) {
    const phone = storedPhone();
    let writes = 0;
    const refused = refuseWrites(phone, () => ++writes === nth);
    const app = await launch(phone);
    app.settings.setState({ activeServerId: null });
    await app.watch();
    if (refused.length === 0) return expect(nth).toBeGreaterThan(30);
    expect([refused, app.statuses(), app.notices()]).toEqual([
      refused,
      TRUE_STATUSES,
      ['writeFailed'],
    ]);

    const next = await launch(phone);
    const unsaved = next.servers.find(({ id }) => refused[0].includes(id))?.name;
    const saved = Object.entries(TRUE_STATUSES).map(([name, status]) => [
      name,
      name === unsaved ? expect.stringMatching(`${status}|unknown`) : status,
    ]);
    expect([refused, Object.entries(next.statuses()), next.notices()]).toEqual([
      refused,
      saved,
      [],
    ]);
    expect(next.settings.getState().autoLock).toBe(true);
  }
});

test('a Healthy that could not be overwritten does not return at the next launch', async () => {
  const phone = storedPhone();
  phone.network.at('fra.cloud.test').state.outage = true;
  refuseWrites(phone, () => true);
  const app = await launch(phone);
  await app.watch();
  expect(app.statuses().Portal).toBe('down');
  expect((await launch(phone)).statuses().Portal).toBe('unknown');
});

test.each([false, true])('a damaged server keeps its key (disk full: %s)', async (full) => {
  const phone = storedPhone();
  const damaged = DAMAGES['cut short'](stored.records[SHOP]);
  phone.storage.set(SHOP, damaged);
  refuseWrites(phone, () => full);
  await launch(phone);
  await launch(phone);
  expect([...phone.storage.records.values()]).toContain(damaged);
  expect(Object.fromEntries(phone.vault.keys)).toEqual(stored.vault);
});

test('a server from a later format waits, with its key, for the release that can read it', async () => {
  const phone = storedPhone();
  const later = DAMAGES['from a later format'](stored.records[SHOP]);
  phone.storage.set(SHOP, later);
  await (await launch(phone)).watch();
  expect(phone.storage.getString(SHOP)).toBe(later);
  expect(Object.fromEntries(phone.vault.keys)).toEqual(stored.vault);
});

test('a key that the vault cannot read costs only its own server, and is not removed', async () => {
  const phone = storedPhone();
  const { read } = phone.vault;
  phone.vault.read = (keyRef) =>
    stored.vault[keyRef] === 'portal-key'
      ? Promise.reject(new Error('Cannot decrypt'))
      : read(keyRef);
  const app = await launch(phone);
  await app.watch();
  expect(app.statuses()).toEqual({ ...TRUE_STATUSES, Portal: 'unknown' });
  expect(await readSavedKeys(app.runtime)).toEqual(['shop-key', 'pay-key', 'blog-key']);
  expect(Object.fromEntries(phone.vault.keys)).toEqual(stored.vault);
});

test('no run is masked while the whole vault is shut', async () => {
  const phone = storedPhone();
  phone.vault.read = () => Promise.reject(new Error('The phone is locked'));
  await expect(readSavedKeys((await launch(phone)).runtime)).rejects.toThrow();
});
