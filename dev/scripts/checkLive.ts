import { setMaxListeners } from 'node:events';
import { liveReport } from './liveReport';

// A round's waiting requests all listen to one signal, which Node would report as a leak.
setMaxListeners(0);

void liveReport(process.env).then(({ lines, exitCode }) =>
  // The query cache leaves timers behind, which would keep Node waiting.
  process.stdout.write(`${lines.join('\n')}\n`, () => process.exit(exitCode)),
);
