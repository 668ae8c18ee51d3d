/** Why typed text gives no value. */
export type ValueProblem =
  | 'empty'
  | 'tooLong'
  | 'notNumber'
  | 'notWhole'
  | 'outOfRange'
  | 'ambiguousSeparator'
  | 'notBoolean'
  | 'notElement'
  | 'notDate'
  | 'noSuchDate'
  | 'ambiguousDayOrder'
  | 'needsTime';

export type Reading<Value> = { value: Value } | { problem: ValueProblem };
