import { alphabetLike, findStretches } from './characters';
import { skip, type Span } from './scan';
import type { Rule } from './scanner';

/** A token is one of `prefixes`, in that very case, and then what the sticky `rest` matches. */
function token(prefixes: string, rest: RegExp): Rule {
  return {
    cues: prefixes.split(' '),
    read: (text, start, prefix) => {
      if (!text.startsWith(prefix, start)) return null;
      const end = skip(rest, text, start + prefix.length);
      return end > start + prefix.length ? { start, end } : null;
    },
  };
}

// No pattern here can fail after an unbounded run, so no stretch of text is read again and again.
const LETTERS_AND_DIGITS = /[A-Za-z\d]{30}\w*/y;
const URL_SAFE_BASE64 = /[\w-]{20}[\w-]*/y;
const HEX = /[\da-f]{32}[\da-f]*/y;

/** Tokens that their issuers made recognisable. */
export const TOKENS: Record<string, Rule> = {
  appwrite: token('standard_ organization_ account_', HEX),
  appwriteForOneRun: token('dynamic_ ephemeral_', /eyJ[\w.-]*/y),
  jwt: token('eyJ', /(?=hbGci|0eXAi|raWQi|\w{8,200}\.[\w-]{8})[\w-]*(?:\.{1,2}[\w-]+){0,4}/y),
  stripe: token('sk_live_ sk_test_ rk_live_ rk_test_', /\w{10}\w*/y),
  webhookSigning: token('whsec_', /[\w+/=]{16}[\w+/=]*/y),
  openAiAndAnthropic: token(
    'sk-proj- sk-svcacct- sk-admin- sk-ant- sk-or-',
    /(?=[\w-]{0,40}[A-Z\d]\w{8})[\w-]{20}[\w-]*/y,
  ),
  otherModelHosts: token('sk- hf_ gsk_ r8_ xai- pplx-', LETTERS_AND_DIGITS),
  gitHub: token('ghp_ gho_ ghu_ ghs_ ghr_ github_pat_', /[A-Za-z\d]{20}\w*/y),
  gitLab: token('glpat- glptt- glrt- gldt-', URL_SAFE_BASE64),
  aws: token('AKIA ASIA', /[A-Z\d]{16}\b/y),
  slack: token('xoxa- xoxb- xoxe- xoxp- xoxr- xoxs- xapp-', /\d[\w-]{9}[\w-]*/y),
  google: token('AIza GOCSPX- ya29. ya29.c.', URL_SAFE_BASE64),
  sendGrid: token('SG.', /[\w-]{16,32}\.[\w-]*/y),
  mailgun: token('key-', /[\da-f]{32}\b/y),
  resend: token('re_', /(?<![a-z]{2}re_)[A-Za-z\d]{8}_[A-Za-z\d]{24}\b/y),
  brevo: token('xkeysib-', URL_SAFE_BASE64),
  npm: token('npm_', LETTERS_AND_DIGITS),
  otherRegistries: token('pypi-AgE dckr_pat_', URL_SAFE_BASE64),
  shopify: token('shpat_ shpca_ shppa_ shpss_', HEX),
  digitalOcean: token('dop_v1_ doo_v1_ dor_v1_', HEX),
  supabase: token('sbp_ sb_secret_', URL_SAFE_BASE64),
  notionAndLinear: token('ntn_ secret_ lin_api_', LETTERS_AND_DIGITS),
  vault: token('hvs. hvb.', URL_SAFE_BASE64),
};

const HEX_DIGITS = alphabetLike(/[\da-f]/);
const UNPREFIXED_LENGTH = 256;

/** Before 1.6 an Appwrite key was 256 hex digits. */
export function findUnprefixedKeys(text: string): Span[] {
  return findStretches(text, HEX_DIGITS, UNPREFIXED_LENGTH).filter(
    ({ start, end }) => end - start === UNPREFIXED_LENGTH,
  );
}
