import { defineStrings } from '../words/defineStrings';

export const t = defineStrings('charts', {
  gap: 'not checked',
  now: 'now',
  hint: 'Touch the chart to read a value',
  point: '{{size, number}} at {{time}}',
});
