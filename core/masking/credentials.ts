import { kindOfName } from './names';
import { readQuoted } from './quoted';
import { anyOf, lookBack, matchFrom, secretOf, skip, type Span } from './scan';
import type { Rule } from './scanner';
import { looksRandom } from './words';

/** The sticky `rest` follows a cue, and ends with the secret as its one group. */
function after(cues: string | string[], rest: RegExp, confirm?: (secret: string) => boolean): Rule {
  return {
    cues: [cues].flat(),
    read: (text, index, cue) => {
      const match = matchFrom(rest, text, index + cue.length);
      return match?.[1] && confirm?.(match[1]) !== false ? secretOf(match) : null;
    },
  };
}

/** The secret is the group of a sticky lookbehind, and ends where the cue starts. */
function before(cue: string, lead: RegExp): Rule {
  return {
    cues: [cue],
    read: (text, end) => ({ start: end - lookBack(lead, text, end).length, end }),
  };
}

/** From a flag to its secret, in the commands where the flag takes one. */
const PASSWORD_FLAGS = anyOf(
  [
    / -(?:[uU] ?|-(?:proxy-)?user[ =])(?<=curl(?: .{0,400})?)["']?[^\s:]{0,128}:/,
    / -b ?(?=["']?[\w.-]{1,80}=)(?<=curl(?: .{0,400})?)/,
    / -p(?<=(?:mysql|mariadb)\w{0,8} .{0,200})(?=\S)/,
    / -p (?<=(?:sshpass|docker login|mongosh|mongodump) .{0,200})/,
    / -a (?<=redis-cli .{0,200})/,
  ],
  'y',
);
const SHELL_WORD = /(?:\\[ '"](?![\s,}])|[^\s"'\\]+|\\(?!["']))*/y;

function readFlag(text: string, index: number): Span | null {
  const start = skip(PASSWORD_FLAGS, text, index);
  if (start === index) return null;
  // In curl's 'user:password' the quote opens before the user.
  const quote = text.slice(index, start).search(/["']/);
  const quoted = readQuoted(text, quote < 0 ? start : index + quote);
  return quoted
    ? { start: Math.max(start, quoted.start), end: quoted.end }
    : { start, end: skip(SHELL_WORD, text, start) };
}

const FIELD_ABOVE = /(?<=^([\w.-]{1,80})\r?\n {2}[^\n]{1,300})/my;

/** Pydantic names a field on one line, and quotes its input at the end of the next. */
const readRefusedInput: Rule['read'] = (text, index, cue) =>
  kindOfName(lookBack(FIELD_ABOVE, text, index)) === 'secret'
    ? readQuoted(text, index + cue.length)
    : null;

/** Secrets that have no name, but whose place in an address or a command gives them away. */
export const CREDENTIALS: Record<string, Rule> = {
  encodedUrl: before(
    '%40',
    /(?<=%3A%2F%2F[\w.-]{0,128}%3A(?!\d{1,5}%2F|%2F)([\w.%~!*-]{1,256}))/iy,
  ),
  splitUrl: after("netloc='", /[^\s:']{0,128}:([^\s']{1,256})(?=@)/y),
  goMySql: before('@tcp(', /(?<=:([^\s:]{1,128}))/y),
  oracle: after('jdbc:oracle:', /\w{1,8}:\w{1,64}\/([^\s@]{1,128})(?=@)/y),
  slackWebhook: after('hooks.slack.com/', /(?:services|workflows|triggers)\/([\w/]+)/y),
  discordWebhook: after(
    '/webhooks/',
    /(?<=\.com\/api(?:\/v\d{1,2})?\/webhooks\/)\d{1,24}\/([\w-]+)/y,
  ),
  telegramBot: after(':AA', /(?<=\d{8}:AA)([\w-]{30}[\w-]*)/y),
  basic: after('Basic ', /([A-Za-z\d+/]{12}[A-Za-z\d+/=]*)/y, looksRandom),
  sql: after('IDENTIFIED ', /(?:with \w{1,40} )?by '([^'\r\n]*)/iy),
  phpDatabase: after(
    '__construct(',
    /(?<=(?:PDO|mysqli)->__construct\()(?:'[^'\n]{0,200}', ){2}'(.{1,200}?)(?='[,)])/y,
  ),
  phpRedis: after('Redis->auth(', /'(.{1,200}?)(?='\))/y),
  smtp: after(
    'AUTH ',
    /(?:PLAIN|LOGIN|XOAUTH2) (?![A-Z]?[a-z]+\b)([A-Za-z\d+/]{12}[A-Za-z\d+/=]*)/y,
  ),
  imap: after(' LOGIN ', /(?<=[A-Z]\d{1,6} LOGIN )\S{1,200} "([^"\r\n]{1,200})/y),
  openWeather: after('appid=', /([\da-f]{32})\b/y),
  webKeyParts: after(
    ['"d"', '"p"', '"q"', '"k"', '"dp"', '"dq"', '"qi"'],
    /: ?"([\w-]{42,1400})(?=")(?:(?<="kty"[^{}]{0,4000})|(?=[^{}]{0,4000}"kty"))/y,
  ),
  vaultRole: after('secret_id', /\W{1,8}([\da-f]{8}-[\da-f-]{27})/iy),
  pydantic: { cues: ['input_value='], read: readRefusedInput },
  commands: { cues: [' -u', ' --user', ' --proxy-user', ' -b', ' -p', ' -a'], read: readFlag },
};
