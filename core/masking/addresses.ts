import { anyOf, lookBack, pattern, secretOf, skip, type Span } from './scan';
import { looksRandom } from './words';

const SLASHES = /:(?:\/\/|\\\/\\\/)/;
const WEB_SCHEME = pattern()`(?:http|ws)s?${SLASHES}`;
/** `host:80/a@b` reads like `user:80/a@host`. These say that the digits are a port. */
const PORT = pattern()`(?=\d{1,5}[/?\\,;)'])${anyOf([
  /[^@]{0,512}(?:[?&;]\w{1,40}=[^@=]|:\/\/|\/@)/,
  pattern()`(?<=${WEB_SCHEME}(?:localhost|[\w-]{1,64}\.[\w.-]{1,128}):)`,
  pattern()`(?<=${WEB_SCHEME}[\w-]{1,64}:)(?!\d+.[^/@]{1,512}@[a-z][\w-]{0,64}\.[\w.-]{1,128}[:/])`,
])}`;
const PASSWORD = pattern(
  'g',
)`${SLASHES}[^/:'<>[]{0,128}:(?!\/\/|${PORT})([^@]{1,512}(?:@[^@/',;?]{0,64}){0,4})(?=@[\w[])`;
const LONE_USER = pattern('g')`${SLASHES}([\w-]{16,256})(?=(?::|:x-oauth-basic)?@)`;

const START_OF_ADDRESS = /(?<=([^\s"]*))/y;
const REST_OF_ADDRESS = /[^\s"]*/y;

/** The password in `scheme://user:password@host`, or a token that stands in the user's place. */
export function findInAddresses(text: string): Span[] {
  const spans: Span[] = [];
  // An @ is far rarer than ://, so only the addresses that hold one are read.
  for (let at = text.indexOf('@'); at >= 0; at = text.indexOf('@', at)) {
    const start = at - lookBack(START_OF_ADDRESS, text, at).length;
    at = skip(REST_OF_ADDRESS, text, at);
    const address = text.slice(start, at);
    if (!SLASHES.test(address)) continue;
    const tokens = [...address.matchAll(LONE_USER)].filter(([, user = '']) => looksRandom(user));
    for (const match of [...tokens, ...address.matchAll(PASSWORD)]) {
      spans.push(secretOf(match, start));
    }
  }
  return spans;
}
