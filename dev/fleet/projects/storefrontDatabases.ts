import { DAY, MINUTE, type User } from '@midwatch/core';

import type { CollectionSeed, DatabaseSeed } from '../../server';

const NEWEST_ORDER = 8841;
const ORDER_COUNT = 60;
const ORDER_STATUSES = ['pending', 'paid', 'shipped', 'refunded'];
/** More than a list's total can count. */
const EVENT_COUNT = 5130;
const EVENT_KINDS = ['page_view', 'add_to_cart', 'search', 'checkout'];

const PRODUCTS = [
  { title: 'Enamel mug', price: 14.5, stock: 212, tags: ['kitchen', 'gift'] },
  { title: 'Wool watch cap', price: 34.5, stock: 48, tags: ['clothing'] },
  { title: 'Brass lantern', price: 89, stock: 0, tags: ['light', 'gift'] },
  { title: 'Tide almanac', price: 9.99, stock: null, tags: [] },
  { title: 'Canvas duffel', price: 120, stock: 17, tags: ['bags'] },
  { title: '藍染め手ぬぐい', price: 18, stock: 64, tags: ['gift'] },
];

const iso = (time: number): string => new Date(time).toISOString();
const inTurn = <Item>(items: Item[], index: number): Item | null =>
  items[index % items.length] ?? null;
const itemIds = (order: number): string[] => [`itm_${order}a`, `itm_${order}b`];
const orderNumbers = (): number[] =>
  Array.from({ length: ORDER_COUNT }, (_, index) => NEWEST_ORDER - index);

function orders(now: number, users: User[]): CollectionSeed {
  return {
    id: 'orders',
    name: 'Orders',
    attributes: [
      { key: 'total', type: 'integer', required: true, min: 0 },
      { key: 'status', type: 'string', required: true, format: 'enum', elements: ORDER_STATUSES },
      { key: 'currency', type: 'string', size: 3 },
      { key: 'ledgerId', type: 'integer' },
      { key: 'gift', type: 'boolean', default: false },
      { key: 'deliverBy', type: 'datetime' },
    ],
    relationships: [
      {
        key: 'customer',
        relatedCollection: 'customers',
        relationType: 'manyToOne',
        twoWay: true,
        twoWayKey: 'orders',
        onDelete: 'setNull',
      },
      {
        key: 'items',
        relatedCollection: 'order-items',
        relationType: 'oneToMany',
        twoWay: true,
        twoWayKey: 'order',
        onDelete: 'setNull',
      },
    ],
    documents: orderNumbers().map((order, index) => ({
      $id: `ord_${order}`,
      $createdAt: iso(now - (10 + index * 47) * MINUTE),
      $permissions: [`read("user:${inTurn(users, index + 3)?.id}")`],
      customer: inTurn(users, index + 3)?.id ?? null,
      total: 4900 + ((index * 1350) % 9000),
      status: inTurn(ORDER_STATUSES, index),
      items: itemIds(order),
      currency: index % 9 === 0 ? null : 'EUR',
      ledgerId: 9_007_199_254_740_993n + BigInt(index * 2),
      gift: index % 5 === 4,
      deliverBy: index % 4 === 0 ? null : iso(now + (3 - index / 10) * DAY),
    })),
  };
}

function orderItems(): CollectionSeed {
  return {
    id: 'order-items',
    name: 'Order items',
    attributes: [
      { key: 'product', type: 'string', required: true },
      { key: 'quantity', type: 'integer', required: true, min: 1, max: 99 },
    ],
    documents: orderNumbers()
      .flatMap(itemIds)
      .map(($id, index) => ({
        $id,
        product: inTurn(PRODUCTS, index)?.title ?? null,
        quantity: 1 + (Math.floor(index / 2) % 3),
      })),
  };
}

function customers(users: User[]): CollectionSeed {
  return {
    id: 'customers',
    name: 'Customers',
    attributes: [
      { key: 'name', type: 'string', required: true },
      { key: 'email', type: 'string', format: 'email' },
      { key: 'newsletter', type: 'boolean' },
    ],
    documents: users.map(({ id, name, email, createdAt }, index) => ({
      $id: id,
      $createdAt: iso(createdAt),
      name,
      email,
      newsletter: inTurn([true, false, null], index),
    })),
  };
}

function products(): CollectionSeed {
  return {
    id: 'products',
    name: 'Products',
    attributes: [
      { key: 'title', type: 'string', required: true },
      { key: 'price', type: 'double', required: true },
      { key: 'stock', type: 'integer' },
      { key: 'tags', type: 'string', array: true },
    ],
    documents: PRODUCTS.map((product, index) => ({ $id: `prd_${101 + index}`, ...product })),
  };
}

function events(now: number): CollectionSeed {
  return {
    id: 'events',
    name: 'Events',
    attributes: [
      { key: 'kind', type: 'string', required: true },
      { key: 'visit', type: 'integer', required: true },
    ],
    documents: () =>
      Array.from({ length: EVENT_COUNT }, (_, index) => ({
        $id: `evt_${10_001 + index}`,
        $createdAt: iso(now - (EVENT_COUNT - index) * MINUTE),
        kind: inTurn(EVENT_KINDS, index),
        visit: 700 + Math.floor(index / 6),
      })),
  };
}

export function storefrontDatabases(now: number, users: User[]): DatabaseSeed[] {
  return [
    {
      id: 'shop',
      name: 'Shop',
      collections: [orders(now, users), orderItems(), customers(users), products()],
    },
    { id: 'analytics', name: 'Analytics', collections: [events(now)] },
  ];
}
