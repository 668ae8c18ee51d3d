// Exports the release entry for both phones, and fails if either holds anything from dev/.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { basename, dirname } from 'node:path';
import { exportApp } from './exportApp';

const DEV_ONLY = /^\/(?:dev|e2e|bench)\/|\/node_modules\/(?:@?hono|@midwatch\/dev)\//;

const exported = exportApp('mobile', [
  '--platform',
  'ios',
  '--platform',
  'android',
  '--source-maps',
]);
const bundles = exported.filesEndingIn('.hbc');
assert.equal(bundles.length, 2, 'Expected one bundle for each phone');

for (const bundle of bundles) {
  const { sources } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8')) as { sources: string[] };
  // Were paths written another way, the check below would pass on anything.
  assert.ok(sources.includes('/mobile/index.tsx'), 'The source map does not name the entry');
  assert.deepEqual(
    sources.filter((source) => DEV_ONLY.test(source)),
    [],
  );
  console.log(
    `${basename(dirname(bundle))}: ${statSync(bundle).size} bytes, ${sources.length} modules, none from dev/`,
  );
}
