import { HOUR } from '@midwatch/core';

import {
  createDatabases,
  makeBucket,
  makeFile,
  makeFunction,
  noise,
  type BucketRecord,
  type Project,
} from '../../server';
import { completed, demoFunction, type RunSeries } from './demoFunction';
import { people } from './people';
import { storefrontDatabases } from './storefrontDatabases';
import { storefrontFunctions } from './storefrontFunctions';

const MIME_TYPES = { jpg: 'image/jpeg', pdf: 'application/pdf' };

function bucketOf(
  name: string,
  { stem, type, count }: { stem: string; type: keyof typeof MIME_TYPES; count: number },
  now: number,
): BucketRecord {
  const files = Array.from({ length: count }, (_, index) =>
    makeFile(`${stem}_${index + 1}`, {
      name: `${stem}-${1001 + index}.${type}`,
      mimeType: MIME_TYPES[type],
      sizeBytes: Math.round(40_000 + noise(index + count) ** 3 * 4_000_000),
      createdAt: now - (count - index) * 19 * HOUR,
    }),
  );
  return makeBucket(`${stem}s`, { name, files });
}

export function storefront(now: number): Partial<Project> {
  const users = people(40, now);
  return {
    functions: storefrontFunctions(now),
    databases: createDatabases(storefrontDatabases(now, users)),
    buckets: [
      bucketOf('Product photos', { stem: 'photo', type: 'jpg', count: 36 }, now),
      bucketOf('Invoices', { stem: 'invoice', type: 'pdf', count: 12 }, now),
      makeBucket('old-exports', { name: 'Old exports', enabled: false }),
    ],
    users,
  };
}

export function smallSite(now: number): Partial<Project> {
  const pages = {
    id: 'pages',
    name: 'Pages',
    attributes: [
      { key: 'title', type: 'string', required: true },
      { key: 'published', type: 'boolean', default: false },
    ],
    documents: [
      { $id: 'welcome', title: 'Welcome aboard', published: true },
      { $id: 'pricing', title: 'Plans and prices', published: true },
      { $id: 'spring', title: 'Spring launch', published: false },
    ],
  };
  return {
    functions: [demoFunction('contact-form', now, [completed([22, 190, 480], 'message sent')])],
    databases: createDatabases([{ id: 'content', name: 'Content', collections: [pages] }]),
    buckets: [bucketOf('Pictures', { stem: 'picture', type: 'jpg', count: 5 }, now)],
    users: people(3, now),
  };
}

const orderWithoutCurrency: RunSeries = {
  minutesAgo: [2, 3, 5, 6, 8, 11, 13, 16, 19, 22, 25, 28],
  details: (index) => ({
    trigger: 'event',
    requestPath: '/charge',
    logs: [
      `order ${8841 - index} received`,
      'POST https://pay.example.com/v2/charges',
      'Authorization: Bearer abc123',
      '{"amount":4900,"apiKey":"demo-payment-key"}',
      'set-cookie: session=demo-session; HttpOnly',
      `reply 200 in ${388 + index * 7} ms`,
    ].join('\n'),
    errors: [
      "TypeError: Cannot read properties of undefined (reading 'currency')",
      '    at total (src/price.js:41:22)',
      '    at default (src/main.js:18:9)',
      '    at execute (server.js:212:16)',
    ].join('\n'),
  }),
};

export function payments(now: number): Partial<Project> {
  return {
    functions: [
      demoFunction('charge-card', now, [orderWithoutCurrency, completed([35, 41, 58], 'charged')]),
      demoFunction('refund', now, [completed([95, 300], 'refunded')]),
    ],
    users: people(12, now),
  };
}

/** More functions than one page holds. */
export function staging(now: number): Partial<Project> {
  return {
    ...smallSite(now),
    functions: Array.from({ length: 28 }, (_, index) => makeFunction(`preview-${412 + index}`)),
  };
}

/** One run hangs and five wait behind it. */
export function stuckRuns(now: number): Pick<Project, 'functions'> {
  const series: RunSeries[] = [
    { minutesAgo: [40], details: () => ({ status: 'processing', trigger: 'event' }) },
    { minutesAgo: [18, 23, 29, 34, 38], details: () => ({ status: 'waiting', trigger: 'event' }) },
  ];
  return { functions: [demoFunction('build-report', now, series)] };
}
