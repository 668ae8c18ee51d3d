import { stringifyJson } from '../json';
import { type Condition, DAY, type Field, type FilterOperator } from '../model';
import { readMoment } from './dates';
import { takesValue } from './fields';
import { readFloat, readInteger } from './numbers';
import type { Reading } from './reading';
import { cleanText, MAX_FILTER_TEXT, visiblePart } from './text';

/** One condition as the user sees it. */
export interface Clause {
  field: string;
  operator: FilterOperator;
  /** The value as it was understood. Typed again, it gives the same clause. */
  text: string;
  /** What the server is asked. A whole day takes two. */
  conditions: Condition[];
}

type Value = NonNullable<Condition['value']>;

export function readClause(field: Field, operator: FilterOperator, typed: string): Reading<Clause> {
  const subject = { field: field.key, operator };
  if (!takesValue(operator)) return { value: { ...subject, text: '', conditions: [subject] } };
  if (typed.length > MAX_FILTER_TEXT) return { problem: 'tooLong' };
  if (visiblePart(typed) === '') return { problem: 'empty' };

  const text = cleanText(typed);
  if (field.type === 'datetime') return readDateClause(field.key, operator, text.trim());
  const reading = readValue(field, operator, text);
  if ('problem' in reading) return reading;
  const { value } = reading;
  return { value: { ...subject, text: stringifyJson(value), conditions: [{ ...subject, value }] } };
}

function readValue(field: Field, operator: FilterOperator, text: string): Reading<Value> {
  if (field.type === 'integer') return readInteger(text.trim());
  if (field.type === 'float') return readFloat(text.trim());
  if (field.type === 'boolean') return readBoolean(text.trim());
  const comparesWhole = field.array || operator === 'equal' || operator === 'notEqual';
  return field.elements && comparesWhole ? readElement(field.elements, text) : { value: text };
}

function readBoolean(text: string): Reading<boolean> {
  if (/^(true|yes|on|1)$/i.test(text)) return { value: true };
  return /^(false|no|off|0)$/i.test(text) ? { value: false } : { problem: 'notBoolean' };
}

function readElement(elements: string[], text: string): Reading<string> {
  if (elements.includes(text)) return { value: text };
  const [value, rival] = elements.filter((element) => element.toLowerCase() === text.toLowerCase());
  return value !== undefined && rival === undefined ? { value } : { problem: 'notElement' };
}

function readDateClause(field: string, operator: FilterOperator, typed: string): Reading<Clause> {
  const reading = readMoment(typed);
  if ('problem' in reading) return reading;
  const { at, wholeDay } = reading.value;
  // "Outside this day" needs an OR, which conditions cannot say.
  if (wholeDay && operator === 'notEqual') return { problem: 'needsTime' };

  const iso = (time: number): string => new Date(time).toISOString();
  const conditions: Condition[] =
    wholeDay && operator === 'equal'
      ? [
          { field, operator: 'greaterThan', value: iso(at - 1) },
          { field, operator: 'lessThan', value: iso(at + DAY) },
        ]
      : [{ field, operator, value: iso(at) }];
  const text = wholeDay ? iso(at).replace(/T.*/, '') : iso(at);
  return { value: { field, operator, text, conditions } };
}
