import { createInstance } from 'i18next';
import { formatNumber } from './intlFormats';

const i18n = createInstance();
// React draws text as text, so there is nothing to escape.
void i18n.init({
  lng: 'en',
  resources: {},
  initAsync: false,
  interpolation: { escapeValue: false },
});
// The built-in format makes an Intl.NumberFormat for each new figure, and keeps them all.
i18n.services.formatter?.add('number', formatNumber);

type WithoutPlural<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;

type Translate<Strings> = (
  key: WithoutPlural<keyof Strings & string>,
  values?: Record<string, string | number>,
) => string;

/**
 * Registers a feature's English words and gives their typed `t`. Plurals are `key_one` and
 * `key_other`, chosen by `count`; `{{count, number}}` groups thousands.
 */
export function defineStrings<Strings extends Record<string, string>>(
  namespace: string,
  strings: Strings,
): Translate<Strings> {
  i18n.addResourceBundle('en', namespace, strings, true, true);
  return (key, values) => i18n.t(key, { ...values, ns: namespace });
}
