import { parseArgs } from 'node:util';

import { z } from 'zod/v3';

import { RECORDED_VERSIONS } from '../fixtures/recordings';
import { listen } from '../server/listen';
import { createReplay, RECORDED_PROJECT } from '../server/replay';

const USAGE = `npm run replay -- ${RECORDED_VERSIONS.join('|')} [--port 8090] [--prefer "redis down"]`;

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: { port: { type: 'string', default: '8090' }, prefer: { type: 'string' } },
});
const version = z.enum(RECORDED_VERSIONS).safeParse(positionals[0]).data;

if (version) {
  void listen(createReplay(version, values.prefer), { port: Number(values.port) }).then(
    ({ endpoint }) =>
      console.log(
        `Endpoint URL  ${endpoint}\nProject ID    ${RECORDED_PROJECT}\nAPI key       any`,
      ),
  );
} else {
  console.error(`Usage: ${USAGE}`);
  process.exitCode = 2;
}
