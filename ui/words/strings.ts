import { defineStrings } from './defineStrings';

export const t = defineStrings('ui', {
  loading: 'Loading',
  clear: 'Clear',
  cancel: 'Cancel',
  dismiss: 'Dismiss',
  sheetCrashed: 'This sheet stopped working. Close it and try again.',
  backTo: 'Back to {{label}}',
  copied: 'Copied',
  copyFailed: 'The clipboard refused this text',
  justNow: 'just now',
  ago: '{{duration}} ago',
  second_short: '{{count}} s',
  minute_short: '{{count}} min',
  hour_short: '{{count}} h',
  day_short: '{{count, number}} days',
  second_long_one: '{{count}} second',
  second_long_other: '{{count}} seconds',
  minute_long_one: '{{count}} minute',
  minute_long_other: '{{count}} minutes',
  hour_long: '{{count}} hours',
  day_long: '{{count, number}} days',
});
