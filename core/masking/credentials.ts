import { endOf, lookBack, matchFrom } from './scan';
import type { Rule } from './scanner';
import { looksRandom } from './words';

/** The sticky `rest` follows a cue, and ends with the secret as its one group. */
function after(cues: string[], rest: RegExp, confirm?: (secret: string) => boolean): Rule {
  return {
    cues,
    read: (text, index, cue) => {
      const match = matchFrom(rest, text, index + cue.length);
      if (!match?.[1] || confirm?.(match[1]) === false) return null;
      return { start: endOf(match) - match[1].length, end: endOf(match) };
    },
  };
}

/** user:password@tcp(host) */
const goMySql: Rule = {
  cues: ['@tcp('],
  read: (text, end) => ({ start: end - lookBack(/(?<=:([^\s:]{1,128}))/y, text, end).length, end }),
};

/** Secrets that have no name, but whose place in an address or a command gives them away. */
export const CREDENTIALS: Record<string, Rule> = {
  // Digits alone after the colon are a port.
  passwordInUrl: after(
    ['://', ':\\/\\/'],
    /[^\s/:"'<>[]{0,128}:(?!\d{1,5}[/?\\,;)']|\/\/)([^\s@"]{1,512}(?:@[^\s@/"',;?]{0,64}){0,4})(?=@[\w[])/y,
  ),
  passwordInEncodedUrl: after(
    ['%3A%2F%2F'],
    /[\w.-]{0,128}%3A(?!\d{1,5}%2F|%2F)([\w.%~!*-]{1,256}?)(?=%40)/iy,
  ),
  tokenInUrl: after(['://'], /([\w-]{16,256})(?=(?::|:x-oauth-basic)?@)/y, looksRandom),
  goMySql,
  oracle: after(['jdbc:oracle:'], /\w{1,8}:\w{1,64}\/([^\s@]{1,128})(?=@)/y),
  slackWebhook: after(['hooks.slack.com/'], /(?:services|workflows|triggers)\/([\w/]+)/y),
  discordWebhook: after(['.com/api/webhooks/'], /\d{1,24}\/([\w-]+)/y),
  telegramBot: after([':AA'], /(?<=\d{8}:AA)([\w-]{30}[\w-]*)/y),
  basic: after(['Basic '], /([A-Za-z\d+/]{12}[A-Za-z\d+/=]*)/y, looksRandom),
  sql: after(['IDENTIFIED '], /(?:WITH \w{1,40} )?BY '([^'\r\n]*)/y),
  curl: after(['curl'], / (?:[^\r\n]{0,400}? )?(?:-u|--user)[ =]["']?[^\s:]{0,128}:([^\s"']+)/y),
  mySql: after(['mysql', 'mariadb'], /\w{0,8}(?: [^\r\n]{0,200}?)?? -p["']?([^\s"']+)/y),
  redis: after(['redis-cli'], /[^\r\n]{0,200}? -a ["']?([^\s"']+)/y),
  otherCommands: after(
    ['sshpass', 'docker login', 'mongosh', 'mongodump'],
    /[^\r\n]{0,200}? -p ["']?([^\s"']+)/y,
  ),
};
