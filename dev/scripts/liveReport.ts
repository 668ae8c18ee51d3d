import {
  anyCheckPassed,
  type Amount,
  type Failure,
  type Reason,
  type RunCounts,
  type Server,
  serverFormSchema,
  type ServerStatus,
  SERVICE_NAMES,
  type Snapshot,
  totalRuns,
  whyNothingCounted,
  worstFunctionsFirst,
} from '@midwatch/core';
import {
  addServer,
  isChecking,
  readRunCounts,
  renewHealth,
  type Runtime,
  snapshotOf,
} from '@midwatch/state';
import { createTestRuntime } from '../tests/support/runtime';
import { awaitVerdict } from './awaitVerdict';

const VARIABLES = {
  endpoint: 'APPWRITE_ENDPOINT',
  projectId: 'APPWRITE_PROJECT_ID',
  key: 'APPWRITE_API_KEY',
} as const;

/** As monitoring plugins number them. */
const EXIT_CODES: Record<ServerStatus, number> = { healthy: 0, degraded: 1, down: 2, unknown: 3 };

/** Checks one project as the app would, with nothing kept on disk. */
export async function liveReport(
  environment: Partial<Record<string, string>>,
): Promise<{ lines: string[]; exitCode: number }> {
  const form = serverFormSchema(true).safeParse({
    name: 'Live check',
    kind: 'selfHosted',
    endpoint: environment[VARIABLES.endpoint] ?? '',
    projectId: environment[VARIABLES.projectId] ?? '',
    key: environment[VARIABLES.key] ?? '',
  });
  if (!form.success) {
    const lines = form.error.issues.map(
      ({ path, message }) => `${VARIABLES[path[0] as keyof typeof VARIABLES]}: ${inWords(message)}`,
    );
    return { lines: ['Nothing was sent. Set or correct:', ...lines], exitCode: EXIT_CODES.unknown };
  }

  const runtime = createTestRuntime({ fetch });
  const server = await addServer(runtime, form.data, form.data.key);
  const verdict = awaitVerdict(runtime, server, () => isFullyChecked(runtime, server));
  await renewHealth(runtime, server);
  const { status, reasons, stale } = await verdict;
  const lines = [
    `Status: ${status.replace(/^./, (first) => first.toUpperCase())}`,
    ...reasons.map((reason) => `  ${reasonLine(reason)}`),
    ...serviceLines(snapshotOf(runtime, server.id)),
    ...(stale
      ? ['Failed runs: not asked for']
      : runLines(await readRunCounts(runtime, server, { lane: 'rest' }))),
  ];
  return { lines, exitCode: EXIT_CODES[status] };
}

function isFullyChecked(runtime: Runtime, server: Server): boolean {
  const snapshot = snapshotOf(runtime, server.id);
  if (isChecking(runtime, server)) return false;
  if (snapshot.pause) return true;
  return anyCheckPassed(snapshot) ? snapshot.slowChecksTried : snapshot.reachable !== null;
}

/** "keyRejected" reads "key rejected". */
function inWords(code: string): string {
  return code.replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);
}

function failureText({ kind, scope, httpStatus }: Failure): string {
  return [inWords(kind), scope, httpStatus && `HTTP ${httpStatus}`].filter(Boolean).join(', ');
}

function reasonLine(reason: Reason): string {
  const what = inWords(reason.type);
  if ('service' in reason) return `${what}: ${reason.service}`;
  if ('failure' in reason) return `${what}: ${failureText(reason.failure)}`;
  if ('queue' in reason) return `${what}: ${reason.size} in ${reason.queue}`;
  if ('countdown' in reason) return `${what}: ${reason.countdown.daysLeft} days left`;
  if ('drift' in reason) return `${what}: ${reason.drift.seconds} s`;
  if ('reachable' in reason) return `${what}: ${reason.reachable ? 'hanging' : 'unreachable'}`;
  return what;
}

function serviceLines({ version, services }: Snapshot): string[] {
  const lines = SERVICE_NAMES.map((name) => {
    const check = services[name];
    if (check?.state === 'error') return `  ${name}: ${failureText(check.failure)}`;
    return `  ${name}: ${check ? `${check.state}, ${check.pingMs} ms` : 'not checked'}`;
  });
  return [`Appwrite ${version ?? 'version not known'}`, ...lines];
}

function runLines(counts: RunCounts): string[] {
  const failure = whyNothingCounted(counts);
  if (failure) return [`Failed runs: could not be read (${failureText(failure)})`];

  const amountText = ({ count, atLeast }: Amount): string => `${count}${atLeast ? '+' : ''}`;
  const lines = worstFunctionsFirst(counts.functions).map((counted) => {
    // A name comes from the server, and must not steer the terminal.
    const name = counted.fn.name.replace(/\p{C}/gu, '');
    if (counted.failure) return `  ${name}: could not be read (${failureText(counted.failure)})`;
    const stuck = counted.tally.stuck > 0 ? `, and ${counted.tally.stuck} stuck` : '';
    return `  ${name}: ${amountText(totalRuns([counted], 'failed'))}${stuck}`;
  });
  return [`Failed runs in 24 h: ${amountText(totalRuns(counts.functions, 'failed'))}`, ...lines];
}
