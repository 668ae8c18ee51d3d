import { app } from './app';
import { ALL_SCOPES, makeProject, TEST_KEY } from './data/projects';
import { healthyState, type LoggedRequest, type Project, type StandInState } from './state';
import { abortable, throughFault, type Fetch } from './wire';

const LOGGED_REQUESTS = 2000;

export interface StandIn {
  /** Answers for any host, in-process. */
  fetch: Fetch;
  state: StandInState;
  /** The latest requests, oldest first. Set its length to 0 to start again. */
  requests: LoggedRequest[];
  projectId: string;
  /** Holds every scope. */
  key: string;
  /** The same object as `state.projects[projectId]`. */
  project: Project;
}

export interface StandInOptions extends Partial<StandInState> {
  projectId?: string;
  key?: string;
  project?: Partial<Project>;
}

function describe(url: string, init: RequestInit): LoggedRequest {
  const headers: Record<string, string> = {};
  new Headers(init.headers).forEach((value, name) => {
    headers[name] = value;
  });
  return {
    at: Date.now(),
    method: init.method?.toUpperCase() ?? 'GET',
    url,
    path: new URL(url).pathname,
    headers,
    body: typeof init.body === 'string' ? init.body : null,
  };
}

/** A healthy, empty Appwrite 1.9.6 with one project, but for what `options` say. */
export function createStandIn(options: StandInOptions = {}): StandIn {
  const { projectId = 'demo', key = TEST_KEY, project: contents, ...switches } = options;
  const project = makeProject({ keys: { [key]: { scopes: ALL_SCOPES } }, ...contents });
  const state: StandInState = {
    ...healthyState(),
    ...switches,
    projects: { ...switches.projects, [projectId]: project },
  };
  const requests: LoggedRequest[] = [];

  const fetch: Fetch = (address, init = {}) =>
    abortable(init.signal, () => {
      const request = describe(String(address), init);
      if (requests.push(request) > LOGGED_REQUESTS) requests.shift();
      const { url, method, headers, body } = request;
      return throughFault(
        typeof state.fault === 'function' ? state.fault(request) : state.fault,
        () => app.fetch(new Request(url, { method, headers, body }), state),
      );
    });

  return { fetch, state, requests, projectId, key, project };
}
