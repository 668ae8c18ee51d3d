import type { Collection, Field, JsonObject, JsonValue } from '../model';
import { addedIds } from './links';
import { fieldNamed, isOperator, itemsOf, withFloatRounded } from './values';

/** How a server stores something other than what it was sent. */
type Alteration =
  | 'nullBecomesDefault'
  | 'nullBecomesEmptyList'
  | 'emptyBecomesNow'
  | 'timeBecomesUtc'
  | 'floatIsRounded';

/** Why writing an old value back would not restore it. */
type UndoObstacle = 'defaultReplacesNull' | 'requiredRefusesNull' | 'oldValueIsOperator';

type Caution =
  Alteration | UndoObstacle | 'filledByAnyEdit' | 'unknownIdIsDropped' | 'takenFromOwner';

export interface FieldEdit {
  key: string;
  /** Undefined for a field that the document lacks. */
  before: JsonValue | undefined;
  after: JsonValue;
  defaultValue: JsonValue;
  cautions: Caution[];
}

const SERVER_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}\+00:00$/;

export function alterationOf(field: Field, value: JsonValue): Alteration | null {
  if (value === null) {
    if (field.defaultValue !== null) return 'nullBecomesDefault';
    return field.array ? 'nullBecomesEmptyList' : null;
  }
  if (field.type === 'datetime') {
    if (itemsOf(value).includes('')) return 'emptyBecomesNow';
    return itemsOf(value).every((time) => SERVER_TIME.test(String(time))) ? null : 'timeBecomesUtc';
  }
  return withFloatRounded(field, value) === value ? null : 'floatIsRounded';
}

export function undoObstacleOf(field: Field, oldValue: JsonValue): UndoObstacle | null {
  if (oldValue !== null) return isOperator(oldValue) ? 'oldValueIsOperator' : null;
  if (field.required) return 'requiredRefusesNull';
  return field.defaultValue === null ? null : 'defaultReplacesNull';
}

function cautionsFor(field: Field, before: JsonValue, after: JsonValue): Caution[] {
  const { relation } = field;
  if (!relation) {
    return [alterationOf(field, after), undoObstacleOf(field, before)].filter((it) => it !== null);
  }
  if (addedIds(before, after).length === 0) return [];
  // Only a two-way link shows its owner, and so can be checked before the save.
  const hidesOwner = relation.type === 'oneToMany' && !relation.twoWay;
  return hidesOwner ? ['unknownIdIsDropped', 'takenFromOwner'] : ['unknownIdIsDropped'];
}

/** An update rewrites the whole row, so it stores their defaults in the nulls that it leaves alone. */
export function nullsFilledByEdit(
  { fields }: Collection,
  old: JsonObject,
  changed: JsonObject,
): Field[] {
  if (Object.keys(changed).length === 0) return [];
  return fields.filter(
    ({ key, defaultValue }) =>
      old[key] === null && defaultValue !== null && !Object.hasOwn(changed, key),
  );
}

/** Each field that would change, with what the server would alter or undo could not restore. */
export function reviewEdit(
  collection: Collection,
  old: JsonObject,
  changed: JsonObject,
): FieldEdit[] {
  const sent = Object.entries(changed).map(([key, after]): FieldEdit => {
    const field = fieldNamed(collection, key);
    const before = Object.hasOwn(old, key) ? old[key] : undefined;
    const cautions = field ? cautionsFor(field, before ?? null, after) : [];
    return { key, before, after, defaultValue: field?.defaultValue ?? null, cautions };
  });
  const filled = nullsFilledByEdit(collection, old, changed).map(
    ({ key, defaultValue }): FieldEdit => ({
      key,
      before: null,
      after: defaultValue,
      defaultValue,
      cautions: ['filledByAnyEdit'],
    }),
  );
  return [...sent, ...filled];
}
