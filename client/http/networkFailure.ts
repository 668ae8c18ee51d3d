/**
 * No platform gives fetch a code for a failed handshake. Node names it in the error's cause, Android
 * in a Java class, and iOS only in a sentence, in the phone's language.
 */
const ABOUT_TLS =
  /ssl|tls|cert_|[csz]ert[iy]fi[ck]|сертиф[иі]кат|证书|憑證|證書|証明書|인증서|شهادة/i;

/** A connection that merely broke is often reported by the TLS layer too. */
const INTERRUPTED = /reset|abort|closed|timed out|broken pipe/i;

const MAX_CAUSES = 5;

/** Why a request to `url` got no reply. */
export function networkFailureKind(error: unknown, url: string): 'tls' | 'unreachable' {
  const { hostname } = new URL(url);
  const wording = wordingOf(error, MAX_CAUSES).replace(/[\w.-]+/g, (word) =>
    word === hostname ? '' : word,
  );
  return ABOUT_TLS.test(wording) && !INTERRUPTED.test(wording) ? 'tls' : 'unreachable';
}

function wordingOf(error: unknown, causesLeft: number): string {
  if (!error || causesLeft === 0) return '';
  const { code = '', message = '', cause } = error as Partial<Error & { code: string }>;
  return `${code} ${message} ${wordingOf(cause, causesLeft - 1)}`;
}
