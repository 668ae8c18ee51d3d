import { MINUTE, SECOND } from '../model';

/** The banner's frame is always this tall, so that no ad can grow towards a finger. */
export const MAX_BANNER_HEIGHT = 60;
/** How long the slot may stand empty. */
export const AD_SILENCE_LIMIT = 10 * SECOND;
/** How long after entering Home the slot may still open, which gives the store time to answer. */
export const AD_ENTRY_WINDOW = 2 * SECOND;
export const FIRST_AD_BACK_OFF = 30 * SECOND;
export const LONGEST_AD_BACK_OFF = 15 * MINUTE;

export interface AdConditions {
  /** The tier is known, and has ads. */
  tierHasAds: boolean;
  /** Home is the top screen, and no lock covers it. */
  onHome: boolean;
  /** The app is in the foreground and online. */
  awake: boolean;
  /** The first health checks have gone out, or there is no server to check. */
  healthAsked: boolean;
}

export interface AdSlotState {
  /** `reserved` holds the space, `loading` also mounts the banner. */
  phase: 'closed' | 'reserved' | 'loading' | 'showing';
  conditions: AdConditions;
  /** `asking` while the provider starts, `reviewing` while its privacy form is open. */
  consent: 'unasked' | 'asking' | 'reviewing' | 'given' | 'refused';
  bannerHeight: number;
  /** When Home was entered with the slot closed. Opening uses it up. */
  enteredAt: number | null;
  /** Failures since an ad was last shown. */
  failures: number;
  retryAt: number;
}

export const INITIAL_AD_SLOT: AdSlotState = {
  phase: 'closed',
  conditions: { tierHasAds: false, onHome: false, awake: false, healthAsked: false },
  consent: 'unasked',
  bannerHeight: MAX_BANNER_HEIGHT,
  enteredAt: null,
  failures: 0,
  retryAt: 0,
};

export function isAdSlotWatched({ conditions }: AdSlotState): boolean {
  return conditions.tierHasAds && conditions.onHome && conditions.awake;
}

/** Open, with no ad in it yet. */
export function isAdSlotEmpty({ phase }: AdSlotState): boolean {
  return phase === 'reserved' || phase === 'loading';
}

export function isBannerMounted({ phase }: AdSlotState): boolean {
  return phase === 'loading' || phase === 'showing';
}

export function mayRequestAd(slot: AdSlotState): boolean {
  return isAdSlotWatched(slot) && slot.consent === 'given';
}
