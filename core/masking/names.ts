import { anyWord, pattern } from './scan';

/**
 * What a name says of its value.
 * - secret: it is one (`password`, `x-api-key`).
 * - likely: it is one unless it is a count, a path or a plain word (`max_tokens`, `PWD`).
 * - holder: as likely, but an object is left to the names inside it (`auth`, `credentials`).
 * - possible: it is one only if it looks random (`session`, `TOKEN_GITHUB`).
 * - generic: it is one only if it looks like nothing else (`key`).
 */
export type NameKind = 'secret' | 'likely' | 'holder' | 'possible' | 'generic';

/** Every name of interest holds one of these. */
export const NAME_STEMS = 'auth key secret token pass pwd bearer cookie jwt sess cred sig'.split(
  ' ',
);

const SECRET_KEY = pattern()`${anyWord(`
  api access account admin app application appwrite auth client consumer crypto deploy dev
  encryption functions hmac licen[cs]e master priv private role secret server service session
  shared sign signature signing ssh subscription webhook
`)}_?key`;
const SECRET = pattern()`${SECRET_KEY}|${anyWord(`
  authori[sz]ation secret token pass_?(?:word|phrase|code|wd) bearer cookie jwt appwrite_session
`)}`;

/** Words after which a name still means the secret itself: `password_confirmation`. */
const SAME_THING = pattern()`(?:_${anyWord(String.raw`
  \d+ v b base hex value val string str text plain plaintext raw hash digest header data json pem
  confirm confirmation again repeat old new current previous prod production live test dev staging
`)})*$`;

/** Words that make a name a fact about a secret: `token_count`, `JsonWebTokenError`. */
const FACT = anyWord(`
  id ids name names type kind count length len size limit url uri endpoint path file dir domain
  at in time date ttl age expiry expires expiration update updated error exception algorithm
  version policy status method provider prefix arn ref js mjs cjs ts py rb go php java kt dart cs
`);

const HARMLESS_KEY = anyWord(`
  cache primary foreign sort partition range hash row unique duplicate index idempotency public
  publishable object routing lookup group map lock dedupe file storage bucket s_3 translation
  issue websocket socket
`);

/** The first row that matches decides. Names are tested as lower_case_words. */
const NAME_KINDS: [RegExp, NameKind | null][] = [
  [/(?:^|_)(?:page|next|continuation|cancel|cancellation|sync)_token$/, 'possible'],
  [pattern()`(?:^|_)(?:invalid|expired|missing|unexpected|has|is|no)_.*${SECRET}$`, 'possible'],
  [pattern()`${SECRET}${SAME_THING}`, 'secret'],
  [pattern()`(?:${SECRET}s|(?:^|_|db|pg|ssh|smtp)(?:pass|pwd))${SAME_THING}`, 'likely'],
  [pattern()`(?:^|_)(?:auth|authentication|credentials?|creds)${SAME_THING}`, 'holder'],
  [pattern()`_${FACT}$|(?:^|_)${HARMLESS_KEY}_key$`, null],
  [/^x_.*_key$/, 'likely'],
  // An environment variable, which is tested in its own spelling too.
  [/^[A-Z\d_]+_KEY(?:_V?\d+)?$/, 'likely'],
  [
    pattern()`${SECRET}_|_key$|(?:^|_)(?:session|signature|sig)$|sess(?:ion)?id$|^a_session_`,
    'possible',
  ],
  [/^key$/, 'generic'],
];

/** Null for a name that says nothing of a secret. */
export function kindOfName(name: string): NameKind | null {
  const words = name.match(/[A-Z]+(?![a-z])|[A-Z]?[a-z]+|\d+/g) ?? [];
  // Erratic case (`PassWORD`, `toKen`) splits a word, so the name is also tried whole.
  const spellings = [words.join('_'), name.replace(/[ .-]/g, '_')].map((s) => s.toLowerCase());
  const row = NAME_KINDS.find(([test]) => [...spellings, name].some((each) => test.test(each)));
  return row?.[1] ?? null;
}
