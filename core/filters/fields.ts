import {
  type Collection,
  type Field,
  type FieldType,
  FILTER_OPERATORS,
  type FilterOperator,
} from '../model';

const NULL_CHECKS = ['isNull', 'isNotNull'] as const;
const EQUALITY = ['equal', 'notEqual', ...NULL_CHECKS] as const;
const COMPARISON = ['equal', 'notEqual', 'lessThan', 'greaterThan', ...NULL_CHECKS] as const;

const OPERATORS_BY_TYPE: Record<FieldType, readonly FilterOperator[]> = {
  string: FILTER_OPERATORS,
  integer: COMPARISON,
  float: COMPARISON,
  datetime: COMPARISON,
  boolean: EQUALITY,
  relationship: EQUALITY,
  other: [],
};

function systemField(key: string, type: FieldType): Field {
  return {
    key,
    type,
    array: false,
    required: true,
    encrypted: false,
    available: true,
    defaultValue: null,
  };
}

const SYSTEM_FIELDS = [
  systemField('$id', 'string'),
  systemField('$createdAt', 'datetime'),
  systemField('$updatedAt', 'datetime'),
];

export function takesValue(operator: FilterOperator): boolean {
  return operator !== 'isNull' && operator !== 'isNotNull';
}

/** The operators that every server accepts on this field. */
export function operatorsFor(field: Field): readonly FilterOperator[] {
  if (!field.available || field.encrypted || isStoredElsewhere(field)) return [];
  if (field.array && field.type !== 'other') return ['contains', ...NULL_CHECKS];
  const operators = OPERATORS_BY_TYPE[field.type];
  // A required field of the user's can still be null, in documents that are older than it.
  return SYSTEM_FIELDS.includes(field) ? operators.filter(takesValue) : operators;
}

export function filterableFields({ fields }: Collection): Field[] {
  return [...fields, ...SYSTEM_FIELDS].filter((field) => operatorsFor(field).length > 0);
}

export function sortableFields(collection: Collection): Field[] {
  return filterableFields(collection).filter((field) => !field.array && !field.relation);
}

/** Only the side of a relationship that holds the other's ID can be queried. */
function isStoredElsewhere({ relation }: Field): boolean {
  if (!relation) return false;
  const { toMany, type, twoWay, side } = relation;
  return toMany || (type === 'oneToOne' && !twoWay && side === 'child');
}
