import type { FunctionRecord } from '../../server';
import { DEMO_KEY } from '../demoKey';
import { completed, demoFunction, type RunSeries } from './demoFunction';

const mailServerSilent: RunSeries = {
  minutesAgo: [9, 31, 1010],
  details: (index) => ({
    trigger: 'event',
    durationSec: 10.02,
    requestPath: '/receipts',
    logs: [
      `order ${8841 - index * 7} paid, rendering its receipt`,
      'GET https://templates.example.com/v1/receipt',
      'Authorization: Bearer abc123',
      'reply 200 in 88 ms',
      'connecting to smtp://mailer:demo-mail-password@smtp.example.com:587',
      '\u001b[33mno greeting after 10 s, giving up\u001b[0m',
    ].join('\n'),
    errors: [
      'Error: connect ETIMEDOUT smtp.example.com:587',
      '    at connect (src/mail.js:27:11)',
      '    at default (src/main.js:18:9)',
      '    at execute (server.js:212:16)',
    ].join('\n'),
  }),
};

const warehouseChangedItsReply: RunSeries = {
  minutesAgo: [14, 24],
  details: (index) => ({
    trigger: 'schedule',
    durationSec: 1.37,
    logs: [
      `syncing ${212 + index} products`,
      `headers={'X-Api-Key': 'demo-warehouse-key', 'Accept': 'application/json'}`,
      `x-appwrite-key: ${DEMO_KEY}`,
    ].join('\n'),
    errors: [
      'Traceback (most recent call last):',
      '  File "src/main.py", line 34, in main',
      '    level = item["on_hand"]',
      "KeyError: 'on_hand'",
    ].join('\n'),
  }),
};

const databaseFull: RunSeries = {
  minutesAgo: [415],
  details: () => ({
    trigger: 'schedule',
    durationSec: 0.62,
    logs: 'connecting to postgres://stock:demo-db-password@db.example.com:5432/warehouse',
    errors: [
      'Traceback (most recent call last):',
      '  File "src/main.py", line 19, in main',
      '    connection = psycopg.connect(url)',
      'psycopg.OperationalError: too many clients already',
    ].join('\n'),
  }),
};

const exportTimedOut: RunSeries = {
  minutesAgo: [185],
  details: () => ({ trigger: 'schedule', durationSec: 15.002, logs: 'exporting 5,130 events' }),
};

export function storefrontFunctions(now: number): FunctionRecord[] {
  return [
    demoFunction('send-receipt', now, [
      mailServerSilent,
      completed([52, 75, 140, 260, 610], 'receipt sent'),
    ]),
    demoFunction(
      'sync-stock',
      now,
      [warehouseChangedItsReply, databaseFull, completed([34, 44, 54, 64], '212 products in step')],
      { runtime: 'python-3.12' },
    ),
    demoFunction('nightly-export', now, [exportTimedOut, completed([1625], 'export written')]),
    demoFunction('resize-image', now, [completed([3, 12, 47], '3 sizes written')], {
      runtime: 'go-1.23',
    }),
  ];
}
