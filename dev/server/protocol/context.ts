import type { Context } from 'hono';

import type { Project, StandInState } from '../state';

export interface AppEnv {
  /** `c.env` is the state of the installation that was called. */
  Bindings: StandInState;
  /** Set by `allow`. A guest may see only what anyone may read. */
  Variables: { project: Project; guest: boolean };
}

export type AppContext = Context<AppEnv>;
