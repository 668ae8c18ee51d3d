import { anyWord, pattern } from './scan';
import { looksRandom, wordsOf } from './words';

/**
 * What a name says of its value.
 * - secret: it is one (`password`, `x-api-key`).
 * - likely: it is one unless it is a count, a path or a plain word (`PWD`, `TOKEN_GITHUB`).
 * - holder: as likely, but an object is left to the names inside it (`auth`, `credentials`).
 * - possible: it is one only if it looks random (`session`, `signature`).
 * - generic: it is one only if it looks like nothing else (`key`, `code`).
 */
export type NameKind = 'secret' | 'likely' | 'holder' | 'possible' | 'generic';

/** Every name of interest holds one of these. */
export const NAME_STEMS =
  'auth key secret token pass pwd _pw bearer cookie jwt sess cred sig code= code% code_'.split(' ');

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
  admin root db database smtp mysql postgres redis github gitlab slack discord telegram stripe
  google aws openai appwrite
`)})*$`;

/** Words that make a name a fact about a secret: `token_count`, `JsonWebTokenError`. */
const FACT = anyWord(`
  id ids name names type kind count length len size limit url uri endpoint path file dir domain
  at in time date ttl age expiry expires expiration update updated error exception algorithm
  version policy status method provider prefix arn ref js mjs cjs ts py rb go php java kt dart cs
  issuer audience subject scope scopes alg format mode source host region site samesite store
  storage strategy driver encoding lifetime timeout rounds regex pattern template field table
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
  [pattern()`${SECRET}${SAME_THING}|(?:^|_)set_(?:key|session)$`, 'secret'],
  [pattern()`(?:${SECRET}s|(?:^|_|db|pg|ssh|smtp)(?:pass|pwd))${SAME_THING}`, 'likely'],
  [pattern()`(?:^|_)(?:auth|authentication|credentials?|creds)${SAME_THING}`, 'holder'],
  [pattern()`_${FACT}$|(?:^|_)${HARMLESS_KEY}_key$`, null],
  [/^x_.*_key$/, 'likely'],
  // An environment variable, which is tested in its own spelling too.
  [
    /^[A-Z\d_]+_(?:KEY(?:_V?\d+)?|PW)$|(?:^|_)(?:TOKEN|SECRET|PASSWORD|API_?KEY)_[A-Z\d_]+$/,
    'likely',
  ],
  [
    pattern()`${SECRET}_|_key$|(?:^|_)(?:session|signature|sig|auth_code|code_verifier)(?:_256)?$|sess(?:ion)?id$|^a_session_`,
    'possible',
  ],
  [/^(?:key|code)$/, 'generic'],
];

/** Logs repeat a few names many times. Only plain words are kept, which cannot be a secret. */
const knownKinds = new Map<string, NameKind | null>();
const MOST_KNOWN = 500;

/** Null for a name that says nothing of a secret. */
export function kindOfName(name: string): NameKind | null {
  let kind = knownKinds.get(name);
  if (kind !== undefined) return kind;
  kind = judgeName(name);
  if (knownKinds.size >= MOST_KNOWN) knownKinds.clear();
  // A copy, because a slice would keep the whole unmasked text alive.
  if (!looksRandom(name)) knownKinds.set([...name].join(''), kind);
  return kind;
}

function judgeName(name: string): NameKind | null {
  const words = wordsOf(name);
  // Erratic case (`PassWORD`, `toKen`) splits a word, so the name is also tried whole.
  const spellings = [words.join('_'), name.replace(/[ .-]/g, '_')].map((s) => s.toLowerCase());
  const row = NAME_KINDS.find(([test]) => [...spellings, name].some((each) => test.test(each)));
  return row?.[1] ?? null;
}
