import type { Collection, Field, JsonObject, JsonValue, Relation } from '../model';
import { fieldNamed, isOperator, itemsOf, ownsRelated, withFloatRounded } from './values';

/** How a server stores something other than what it was sent. */
export type Alteration =
  | 'nullBecomesDefault'
  | 'nullBecomesEmptyList'
  | 'emptyBecomesNow'
  | 'timeBecomesUtc'
  | 'floatIsRounded';

/** Why writing an old value back would not restore it. */
export type UndoObstacle = 'defaultReplacesNull' | 'requiredRefusesNull' | 'oldValueIsOperator';

export type Caution = Alteration | UndoObstacle | 'unknownIdIsDropped' | 'takenFromOwner';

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

function addedIds(before: JsonValue | undefined, after: JsonValue): string[] {
  const linked = new Set(itemsOf(before));
  return itemsOf(after)
    .filter((id) => !linked.has(id))
    .map(String);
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

/** Each changed field, old and new, with what the server would alter or undo could not restore. */
export function reviewEdit(
  collection: Collection,
  old: JsonObject,
  changed: JsonObject,
): FieldEdit[] {
  return Object.entries(changed).map(([key, after]) => {
    const field = fieldNamed(collection, key);
    const before = Object.hasOwn(old, key) ? old[key] : undefined;
    const cautions = field ? cautionsFor(field, before ?? null, after) : [];
    return { key, before, after, defaultValue: field?.defaultValue ?? null, cautions };
  });
}

/** The documents that an edit newly links, where each shows the one owner that it can have. */
export function claimedLinks(
  collection: Collection,
  old: JsonObject,
  changed: JsonObject,
): { id: string; relation: Relation }[] {
  return Object.entries(changed).flatMap(([key, after]) => {
    const relation = fieldNamed(collection, key)?.relation;
    if (!relation?.twoWay || !ownsRelated(relation)) return [];
    return addedIds(old[key], after).map((id) => ({ id, relation }));
  });
}
