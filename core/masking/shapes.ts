import { kindOfName } from './names';
import { anyOf, endOf, type Span } from './scan';
import { looksRandom } from './words';

// No pattern here can fail after an unbounded run, so no stretch of text is read twice.

/** Tokens that their issuers made recognisable. */
const TOKENS = {
  appwrite:
    /(?:standard|organization|account)_[\da-f]{32}[\da-f]*|(?:dynamic|ephemeral)_eyJ[\w.-]*/,
  jwt: /eyJ(?=hbGci|0eXAi|raWQi|[\w-]{8,200}\.[\w-]{8})[\w-]*(?:\.{1,2}[\w-]+){0,4}/,
  stripe: /[sr]k_(?:live|test)_\w{10}\w*|whsec_[\w+/=]{16}[\w+/=]*/,
  openAiAndAnthropic: /sk-(?:proj|ant|svcacct|admin|or)-(?=[\w-]{0,40}[A-Z\d]\w{8})[\w-]{20}[\w-]*/,
  olderOpenAi: /sk-[A-Za-z\d]{32}\w*/,
  gitHub: /gh[pousr]_[A-Za-z\d]{20}\w*|github_pat_\w{20}\w*/,
  gitLab: /gl(?:pat|ptt|rt|dt)-[\w-]{20}[\w-]*/,
  aws: /A[KS]IA[A-Z\d]{16}\b/,
  slack: /(?:xox[abeprs]|xapp)-\d[\w-]{9}[\w-]*/,
  google: /(?:AIza|GOCSPX-|ya29\.(?:c\.)?)[\w-]{24}[\w-]*/,
  sendGrid: /SG\.[\w-]{16,32}\.[\w-]*/,
  mailgun: /key-[\da-f]{32}\b/,
  brevo: /xkeysib-[\w-]{32}[\w-]*/,
  twilio: /SK[\da-f]{32}\b/,
  registries: /npm_[A-Za-z\d]{36}\w*|(?:pypi-AgE|dckr_pat_)[\w-]{20}[\w-]*/,
  modelHosts: /(?:hf|gsk|r8)_[A-Za-z\d]{30}\w*|(?:xai|pplx)-[A-Za-z\d]{40}\w*/,
  shopify: /shp(?:at|ca|pa|ss)_[\da-fA-F]{32}/,
  digitalOcean: /do[opr]_v1_[\da-f]{32}[\da-f]*/,
  supabase: /sb(?:p|_secret)_[\w-]{24}[\w-]*/,
  vault: /hv[sb]\.[\w-]{24}[\w-]*/,
};

interface Shape {
  /** Its first group, which ends the match, or else its whole match is the secret. */
  search: RegExp;
  /** A quick search that spares most texts the slower one. */
  hint?: string;
  confirm?: (secret: string, name: string) => boolean;
}

const SHAPES: Shape[] = [
  { search: anyOf(Object.values(TOKENS), 'g') },
  // Appwrite's keys had no prefix before 1.6.
  { search: /\b[\da-f]{256}\b/g },
  // Telegram bots
  { search: /\d{8}:(AA[\w-]{30}[\w-]*)/g, hint: ':AA' },
  // scheme://user:password@host, where digits alone after the colon are a port.
  {
    search:
      /:\\?\/\\?\/[^\s/:"'<>[]{0,128}:(?!\d{1,5}[/?\\,;)'])([^\s@"]{1,512}(?:@[^\s@/"',;?]{0,64}){0,4})(?=@[\w[])/g,
  },
  { search: /%3A%2F%2F[\w.-]{0,128}%3A(?!\d{1,5}%2F)([\w.%~!*-]{1,256}?)(?=%40)/gi, hint: '%40' },
  // scheme://token@host
  { search: /:\/\/([\w-]{16,256})(?=(?::|:x-oauth-basic)?@)/g, confirm: looksRandom },
  // Go's MySQL and Oracle's JDBC addresses
  { search: /\w:([^\s:]{1,128})(?=@tcp\()/g, hint: '@tcp(' },
  { search: /jdbc:oracle:\w{1,8}:\w{1,64}\/([^\s@]{1,128})(?=@)/g, hint: 'jdbc:oracle' },
  // Whoever knows a webhook's address can post to it.
  { search: /hooks\.slack\.com\/(?:services|workflows|triggers)\/([\w/]+)/g },
  { search: /\.com\/api\/webhooks\/\d{1,24}\/([\w-]+)/g },
  { search: /Basic ([A-Za-z\d+/]{12}[A-Za-z\d+/=]*)/g, confirm: looksRandom },
  { search: /IDENTIFIED (?:WITH \w{1,40} )?BY '([^'\r\n]*)/g },
  // A pair that gives its value before its name
  {
    search:
      /value["']?: ?["']((?:[^"'\\\n]|\\.){1,2048})(?=["'],\s{0,80}["']?(?:name|key)["']?: ?["']([\w.-]{1,80}))/g,
    confirm: (_, name) => kindOfName(name) === 'secret',
  },
  // Commands whose flag for a password does not say so.
  { search: / (?:-u|--user)[ =]["']?[^\s:]{0,128}:(?!\d+ )([^\s"']+)/g, hint: 'curl' },
  { search: /(?:mysql|mariadb)\w{0,8}(?: [^\r\n]{0,200}?)? -p["']?([^\s"']+)/g, hint: ' -p' },
  {
    search: /(?:sshpass|docker login|mongo\w{0,8})(?: [^\r\n]{0,200}?)?? -p ["']?([^\s"']+)/g,
    hint: ' -p ',
  },
  { search: /redis-cli[^\r\n]{0,200}? -a ["']?([^\s"']+)/g, hint: ' -a ' },
];

/** Secrets that their own shape, or their place in an address or a command, gives away. */
export function findKnownShapes(text: string): Span[] {
  const spans: Span[] = [];
  for (const { search, hint = '', confirm } of SHAPES) {
    if (!text.includes(hint)) continue;
    for (const match of text.matchAll(search)) {
      const secret = match[1] ?? match[0];
      const end = endOf(match);
      if (confirm?.(secret, match[2] ?? '') ?? true)
        spans.push({ start: end - secret.length, end });
    }
  }
  return spans;
}
