import { recordedExchange } from '../../fixtures/recordings';
import { makeFunction } from '../../server';

/** The functions, runs, files and users that the recorded server held. */
export function recordedProject(version) {
  const body = (name) => JSON.parse(recordedExchange(version, name).response.body);
  const runs = body('executions/list').executions.map((run) => ({
    id: run.$id,
    status: run.status,
    httpCode: run.responseStatusCode,
    durationSec: run.duration,
    trigger: run.trigger,
    createdAt: Date.parse(run.$createdAt),
    scheduledAt: null,
    requestMethod: run.requestMethod,
    requestPath: run.requestPath,
    deploymentId: run.deploymentId,
    logs: run.logs,
    errors: run.errors,
  }));
  const files = body('files/list').files.map((file) => ({
    id: file.$id,
    name: file.name,
    sizeBytes: file.sizeOriginal,
    mimeType: file.mimeType,
    createdAt: Date.parse(file.$createdAt),
  }));
  const basics = ({ $id, $createdAt, name, enabled }) => ({
    id: $id,
    createdAt: Date.parse($createdAt),
    name,
    enabled,
  });

  return {
    functions: body('functions/list').functions.map((fn) =>
      makeFunction(fn.$id, {
        ...basics(fn),
        runtime: fn.runtime,
        timeoutSec: fn.timeout,
        runs: fn.$id === 'receipts' ? runs : [],
      }),
    ),
    buckets: body('buckets/list').buckets.map((bucket) => ({
      ...basics(bucket),
      files: bucket.$id === 'uploads' ? files : [],
    })),
    users: body('users/list').users.map((user) => ({
      ...basics(user),
      email: user.email,
      phone: user.phone,
      blocked: !user.status,
    })),
  };
}
