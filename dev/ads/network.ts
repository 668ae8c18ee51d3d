import type { StoreApi } from 'zustand';

/** `error` and `hangAtStart` strike the provider's start; the others, a banner's request. */
export type AdOutcome = 'fill' | 'nofill' | 'error' | 'hang' | 'hangAtStart' | 'throw' | 'tooTall';

/** The far side of the stand-in: what it will do, and what it has been asked. */
export interface AdNetworkState {
  outcome: AdOutcome;
  /** Null makes the next start ask. */
  consented: boolean | null;
  /** Set while the consent form is open. */
  answerForm: ((consented: boolean) => void) | null;
  requests: number;
  reports: number;
}

export type AdNetwork = StoreApi<AdNetworkState>;
