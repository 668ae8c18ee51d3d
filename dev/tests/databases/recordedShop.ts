import type { CollectionSeed, DatabaseSeed, RelationshipSeed } from '../../server/databases';

const named = (id: string, relationship?: RelationshipSeed): CollectionSeed => ({
  id,
  name: id[0].toUpperCase() + id.slice(1),
  attributes: [{ key: 'name', type: 'string', size: 255 }],
  relationships: relationship && [relationship],
});

const related = (key, relationType, relatedCollection, twoWayKey, onDelete): RelationshipSeed => ({
  key,
  relationType,
  relatedCollection,
  twoWay: true,
  twoWayKey,
  onDelete,
});

/** The schema that the recordings were made with, holding the given documents by collection. */
export function recordedShop(documents: Record<string, CollectionSeed['documents']>): DatabaseSeed {
  const collections: CollectionSeed[] = [
    {
      id: 'items',
      name: 'Items',
      attributes: [
        { key: 'title', type: 'string', size: 255, required: true },
        { key: 'qty', type: 'integer' },
        { key: 'price', type: 'double' },
        { key: 'active', type: 'boolean' },
        { key: 'due', type: 'datetime' },
        { key: 'tags', type: 'string', size: 255, array: true },
        { key: 'scores', type: 'integer', array: true },
      ],
    },
    {
      id: 'kinds',
      name: 'Kinds',
      attributes: [
        { key: 'big', type: 'integer' },
        { key: 'stars', type: 'integer', min: 1, max: 5 },
        { key: 'state', type: 'string', format: 'enum', elements: ['new', 'paid'], default: 'new' },
        { key: 'email', type: 'string', format: 'email' },
        { key: 'site', type: 'string', format: 'url' },
        { key: 'ip', type: 'string', format: 'ip' },
        { key: 'code', type: 'string', size: 5, default: 'none' },
        { key: 'secret', type: 'string', size: 255, encrypt: true },
      ],
    },
    { id: 'pages', name: 'Pages', attributes: [{ key: 'n', type: 'integer' }] },
    named('authors', related('books', 'oneToMany', 'books', 'author', 'setNull')),
    named('books'),
    named('orders', related('lines', 'oneToMany', 'lines', 'order', 'cascade')),
    named('lines'),
    named('posts', related('labels', 'manyToMany', 'labels', 'posts', 'setNull')),
    named('labels'),
    named('people', related('passport', 'oneToOne', 'passports', 'person', 'restrict')),
    named('passports'),
    named('tickets', {
      ...related('agent', 'manyToOne', 'agents', 'tickets', 'setNull'),
      twoWay: false,
    }),
    named('agents'),
  ];
  return {
    id: 'shop',
    name: 'Shop',
    collections: collections.map((seed) => ({ ...seed, documents: documents[seed.id] })),
  };
}
