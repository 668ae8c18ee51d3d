import { createStore } from 'zustand';
import { perRuntime, presenceOf, type Runtime } from '../runtime';
import { settingsOf } from '../settings';

/** Whether the store has named the tier since launch. With no store there is nobody to wait for. */
export const tierKnownOf = perRuntime(({ services }) =>
  createStore<boolean>(() => services.billing === null),
);

const turnsOf = perRuntime(() => ({ asked: 0, answered: 0 }));

/** Answers can cross, as when the store's own sheet ends in a resume: an older one is dropped. */
function takeTurn(runtime: Runtime): (isPro: boolean) => void {
  const turns = turnsOf(runtime);
  const turn = ++turns.asked;
  return (isPro) => {
    if (turn < turns.answered) return;
    turns.answered = turn;
    const settings = settingsOf(runtime);
    if (settings.getState().isPro !== isPro) settings.setState({ isPro });
    tierKnownOf(runtime).setState(true);
  };
}

export function grantPro(runtime: Runtime): void {
  takeTurn(runtime)(true);
}

export async function checkTier(runtime: Runtime): Promise<void> {
  const { billing } = runtime.services;
  if (!billing) return;
  const answer = takeTurn(runtime);
  try {
    answer(await billing.isPro());
  } catch {
    // A store that cannot be reached takes Pro from no one: its last answer stands.
  }
}

/** Checks now, on each resume and when the connection returns. Returns the way to stop. */
export function watchTier(runtime: Runtime): () => void {
  void checkTier(runtime);
  return presenceOf(runtime).subscribe((now, before) => {
    const resumed = now.foreground && !before.foreground;
    const reconnected = now.foreground && now.online && !before.online;
    if (resumed || reconnected) void checkTier(runtime);
  });
}
