import { anyOf, anyWord, pattern } from './scan';

/** Words that follow a secret's name in a message about it, or beside it in a list of fields. */
const COMMON_WORD = anyWord(`
  a an the and or but of to in into on at as by for from with without via when while after before
  because is are was were has have had does did must should may can cannot could will not no this
  that it its you your please too only
  absent bad blank denied disabled done empty enabled expected expired expires failed failure
  forbidden found illegal incorrect invalid loaded malformed mismatch missing ok present provided
  refused rejected required retrying revoked set skipped success unable unauthorized unexpected
  unknown unset unsupported valid wrong
  access attempt connect connection context dial eof error fetch get http network oauth2 open parse
  permission post read request response rpc server signature status timed timeout unmarshal
  auth authentication authorization bearer cookie credentials format header headers jwt key
  password prefix realm scheme scope secret string token tokens value
  accept code email host id include name omit origin phone role same-origin type url user username
`);
/** An exception that quotes nothing, an OAuth error, or how a common library starts a message. */
const NAME_OF_FAULT = anyOf([
  /[a-z.]{1,80}(?:error|exception)(?=:(?!.* \\*["'<]))/,
  /(?:invalid|expired|unauthorized|unsupported)_(?:grant|client|token|request|scope)(?:_type)?/,
  /access_denied|fatal(?=:)|field required|incomplete segments|operation error|path(?= `)/,
  /(?:(?:crypto|encoding|net)\/\w{1,12}|asn1|x509|tls|pem|json|sql|pq|redis)(?=: )/,
]);
const STARTS_WITH_COMMON_WORD = pattern(
  'i',
)`^(?:${COMMON_WORD}|${NAME_OF_FAULT})(?:[\s"'\\)\]}]|[.,:;=](?![\w.,:;=])|$)`;

export function startsWithCommonWord(text: string): boolean {
  return STARTS_WITH_COMMON_WORD.test(text);
}

const FIRST_WORD = /^[^\s"'`\\,;&()[\]{}<>]*/;
const DATE_ADDRESS_OR_AMOUNT =
  /^(?:\d{4}-\d\d-\d\d|\d+:\d|\d+:in|[a-z]+:\/\/|\.{0,2}\/(?:[a-z]+\/|v\d\/[a-z]+\b)|node:internal\/|HTTP\/\d|.*\.(?:[cm]?[jt]s|py|rb|go|php|java|kt|dart|cs)(?::\d+){1,2}$|[\d.]+[a-z]{0,3}$|[\w.+-]+@[\w-]+\.[a-z])/;
const ERRATIC_CASE = /[a-z][A-Z]{2}[a-z]|[A-Z][a-z][A-Z]|[A-Z]{2}[a-z]{1,2}[A-Z]/;

/** Whether the first word of `text` is more like a credential than like language or a measure. */
export function looksRandom(text: string): boolean {
  const word = FIRST_WORD.exec(text.slice(0, 80))?.[0] ?? '';
  if (word.length < 8 || DATE_ADDRESS_OR_AMOUNT.test(word)) return false;
  return /\d/.test(word) ? /[a-z]/i.test(word) : word.length >= 12 && ERRATIC_CASE.test(word);
}

/** The words of a name in any style: `xAPIKey2` has x, API, Key and 2. */
export function wordsOf(name: string): string[] {
  return name.match(/[A-Z]+(?![a-z])|[A-Z]?[a-z]+|\d+/g) ?? [];
}
