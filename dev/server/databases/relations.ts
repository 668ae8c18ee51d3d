import type { Dialect } from './dialect';
import { join, linked, type RelationEnd, type Row, rowsOf, type Table } from './store';

/** Always moves forward, so that two writes within a millisecond can be told apart. */
export function touch(row: Row): void {
  row.updatedAt = Math.max(Date.now(), row.updatedAt + 1);
}

/** Whether the related documents each store this one's ID, and so can have only one. */
function isExclusive({ relationType, toMany }: RelationEnd): boolean {
  return relationType === 'oneToOne' || (toMany && relationType !== 'manyToMany');
}

function isStoredOnOtherSide(end: RelationEnd): boolean {
  return isExclusive(end) && (end.toMany || end.twoWay || end.side === 'child');
}

function part(row: Row, end: RelationEnd, other: Row): void {
  row.links[end.key] = linked(row, end).filter((kept) => kept !== other);
  other.links[end.twoWayKey] = other.links[end.twoWayKey]?.filter((kept) => kept !== row);
  if (isStoredOnOtherSide(end)) touch(other);
}

/** A list replaces the links that were there, and takes a child from its former parent. */
export function setLinks(dialect: Dialect, row: Row, end: RelationEnd, others: Row[]): void {
  for (const old of linked(row, end)) if (!others.includes(old)) part(row, end, old);
  for (const other of others.filter((wanted) => !linked(row, end).includes(wanted))) {
    const [owner] = isExclusive(end) ? (other.links[end.twoWayKey] ?? []) : [];
    if (owner) part(owner, end, other);
    join(row, end, other);
    if (isStoredOnOtherSide(end) && !dialect.since('1.8.0')) touch(other);
  }
}

/** A unique index keeps a one-to-one partner from being given a second one. */
export function isTaken(end: RelationEnd, other: Row, claimant: Row | undefined): boolean {
  const [owner] = other.links[end.twoWayKey] ?? [];
  return end.relationType === 'oneToOne' && owner !== undefined && owner !== claimant;
}

/** Whether `onDelete` applies when a document on this side is deleted. */
function governs({ relationType, side, onDelete, twoWay }: RelationEnd): boolean {
  if (relationType === 'oneToOne' && onDelete === 'cascade' && twoWay) return true;
  return side === (relationType === 'manyToOne' ? 'child' : 'parent');
}

export function deleteRow(dialect: Dialect, table: Table, row: Row): void {
  const doomed = new Map([[row, table]]);
  for (const [next, { ends }] of doomed) {
    for (const end of ends.filter(governs)) {
      if (end.onDelete === 'restrict' && linked(next, end).length > 0) {
        const message = 'Document cannot be deleted because it is referenced by another document.';
        throw dialect.error(403, 'delete_restricted', message);
      }
      if (end.onDelete !== 'cascade') continue;
      for (const child of linked(next, end)) doomed.set(child, end.related);
    }
  }
  for (const [gone, home] of doomed) {
    for (const end of home.ends) setLinks(dialect, gone, end, []);
    rowsOf(home).delete(gone.id.toLowerCase());
  }
}
