import fc from 'fast-check';
import { readEndpoint } from './endpoint';
import { serverFormSchema } from './serverForm';

const API = 'https://api.example.com/v1';
const KEY = `standard_${'0a'.repeat(128)}`;
const clean = { name: 'Shop', kind: 'selfHosted', endpoint: API, projectId: 'shop1', key: KEY };
const parse = (change, saved?) => serverFormSchema(false, saved).safeParse({ ...clean, ...change });
const firstProblem = (change, saved?) => {
  const [{ path, message }] = parse(change, saved).error.issues;
  return `${path}: ${message}`;
};

describe('an endpoint', () => {
  test.each([
    ['https://api.example.com', API],
    ['https://api.example.com/v1/', API],
    ['api.example.com', API],
    ['//api.example.com', API],
    ['HTTPS://API.Example.com:443/V1', API],
    ['https://api.example.com/v1/v1', API],
    ['https://api.example.com/v1/health?x=1#top', API],
    ['<https://api.example.com/v1>', API],
    ['https://api.example.com/v1.', API],
    ['ｈｔｔｐｓ：／／api.example.com', API],
    ['api.example.com:8443/appwrite/v1/health', 'https://api.example.com:8443/appwrite/v1'],
    ['example.com/backend', 'https://example.com/backend/v1'],
    ['https://example.com/v1/appwrite/v1', 'https://example.com/v1/appwrite/v1'],
    ['appwrite:8443', 'https://appwrite:8443/v1'],
    ['[2001:db8::1]:8443', 'https://[2001:db8::1]:8443/v1'],
    ['https://mars9.cloud.appwrite.io', 'https://mars9.cloud.appwrite.io/v1'],
  ])('%s reads as %s', (typed, endpoint) => {
    expect(readEndpoint(typed, false)).toEqual({ kind: 'endpoint', endpoint });
  });

  test.each([
    [
      'https://cloud.appwrite.io/console/project-fra-shop1/overview',
      'https://fra.cloud.appwrite.io/v1',
      'shop1',
    ],
    ['https://cloud.appwrite.io/console/project-shop1', 'https://cloud.appwrite.io/v1', 'shop1'],
    ['https://api.example.com/console/project-default-our-shop/auth', API, 'our-shop'],
    ['http://api.example.com/console/project-our-shop', API, 'our-shop'],
    ['https://api.example.com/console/login', API, undefined],
  ])('the console link %s is only an offer', (typed, endpoint, projectId) => {
    expect(readEndpoint(typed, false)).toEqual({ kind: 'consoleLink', endpoint, projectId });
    expect(firstProblem({ endpoint: typed })).toBe('endpoint: consoleLink');
  });

  test('plain HTTP is offered as HTTPS, but for loopback where the entry allows that', () => {
    expect(readEndpoint('http://api.example.com', true)).toEqual({
      kind: 'notHttps',
      endpoint: API,
    });
    expect(readEndpoint('http://localhost.example.com', true).kind).toBe('notHttps');
    expect(readEndpoint('http://127.0.0.1:81', false).kind).toBe('notHttps');
    expect(readEndpoint('http://127.0.0.1:81', true)).toEqual({
      kind: 'endpoint',
      endpoint: 'http://127.0.0.1:81/v1',
    });
  });

  test.each([
    [' ', 'endpointEmpty'],
    ['my server', 'endpointInvalid'],
    ['bücher .example', 'endpointNotAscii'],
    ['ftp://example.com', 'endpointInvalid'],
    ['https//example.com', 'endpointInvalid'],
    ['https://<REGION>.cloud.appwrite.io/v1', 'endpointInvalid'],
    ['https://ana:pw@example.com', 'endpointHasLogin'],
    [KEY, 'keyMisplaced'],
    ['x'.repeat(2001), 'endpointTooLong'],
  ])('refusal %# names its cause', (typed, kind) => {
    expect(readEndpoint(typed, false)).toEqual({ kind });
  });

  test('any text gives a refusal, or an HTTPS address that reads as itself', () => {
    const piece = fc.constantFrom(
      'http://',
      'https://',
      'a.test',
      'V1',
      'v1',
      '/',
      '\\',
      '..',
      '.',
      ':',
      '80',
      '443',
      '@',
      '%2e',
      '?',
      '#',
      '"',
      '=',
      ',',
      ' ',
      'é',
      '/console/project-',
    );
    const text = fc.oneof(
      fc.array(piece, { maxLength: 12 }).map((pieces) => pieces.join('')),
      fc.webUrl(),
      fc.string({ unit: 'binary' }),
    );
    fc.assert(
      fc.property(text, (typed) => {
        const { endpoint } = readEndpoint(typed, false);
        if (endpoint === undefined) return;
        expect(endpoint).toMatch(/^https:\/\/[^/@?#]+\/([^?#]*\/)?v1$/);
        expect(readEndpoint(endpoint, false)).toEqual({ kind: 'endpoint', endpoint });
      }),
      { seed: 15, numRuns: 5000 },
    );
  });
});

describe('the server form', () => {
  test.each([
    ' $ ',
    '$\r\n',
    '"$"',
    "'$',",
    '“$”',
    '\ufeff\u00a0$\u200b',
    'APPWRITE_X=$',
    'export X_Y = "$";',
    '"NAME=$"',
    'X-Appwrite-Key: $',
    '"name": "$",',
  ])('strips the wrapping of %j', (shape) => {
    const wrap = (value) => shape.replace('$', value);
    expect(parse({ endpoint: wrap(API), projectId: wrap('shop1'), key: wrap(KEY) }).data).toEqual(
      clean,
    );
  });

  test('finds the one whole key in a line of code or a sentence', () => {
    for (const line of [`.setKey('${KEY}')`, `API key: ${KEY}.`, `APPWRITE_KEY=${KEY} # live`])
      expect(parse({ key: line }).data?.key).toBe(KEY);
    expect(firstProblem({ key: `old ${KEY}, new ${KEY}` })).toBe('key: keyInvalid');
  });

  test('takes no scheme for a host when an address is pasted after a typed one', () => {
    expect(parse({ endpoint: `https://${API}` }).data.endpoint).toBe(API);
  });

  test('joins a key that was wrapped over lines, and keeps trailing padding', () => {
    expect(parse({ key: `${KEY.slice(0, 80)}\n${KEY.slice(80)}` }).data.key).toBe(KEY);
    expect(parse({ key: 'abcd==' }).data.key).toBe('abcd==');
  });

  test.each([
    [{ projectId: KEY }, 'projectId: keyMisplaced'],
    [{ projectId: 'short-key', key: 'short-key' }, 'projectId: keyMisplaced'],
    [{ name: KEY.slice(0, 40) }, 'name: keyMisplaced'],
    [{ projectId: 'My Shop' }, 'projectId: projectInvalid'],
    [{ name: ' \u200b' }, 'name: nameEmpty'],
    [{ name: 'n'.repeat(41) }, 'name: nameTooLong'],
    [{ key: '' }, 'key: keyEmpty'],
    [{ key: 'standard_0a0a…' }, 'key: keyInvalid'],
    [{ key: 'one\r\ntwo' }, 'key: keyInvalid'],
    [{ key: 'a'.repeat(8001) }, 'key: keyTooLong'],
  ])('refusal %# is beside its field', (change, expected) => {
    expect(firstProblem(change)).toBe(expected);
  });

  test('counts a name in characters, not code units', () => {
    expect(parse({ name: '🌙'.repeat(40) }).success).toBe(true);
  });

  test('treats an Appwrite Cloud address as Cloud, whichever kind was chosen', () => {
    expect(parse({ endpoint: 'fra.cloud.appwrite.io' }).data.kind).toBe('cloud');
    expect(parse({ endpoint: 'mycloud.appwrite.io.example.com' }).data.kind).toBe('selfHosted');
  });

  test('keeps a saved key within its host only', () => {
    expect(parse({ key: '', projectId: 'other' }, clean).success).toBe(true);
    for (const endpoint of ['other.example.com', 'api.example.com:8443']) {
      expect(firstProblem({ key: '', endpoint }, clean)).toBe('key: keyNeededAgain');
    }
    expect(firstProblem({ key: '', endpoint: 'not one' }, clean)).toBe('endpoint: endpointInvalid');
  });
});
