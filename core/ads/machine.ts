import {
  AD_ENTRY_WINDOW,
  type AdConditions,
  type AdSlotState,
  FIRST_AD_BACK_OFF,
  isAdSlotEmpty,
  isAdSlotWatched,
  isBannerMounted,
  LONGEST_AD_BACK_OFF,
  MAX_BANNER_HEIGHT,
} from './slot';

export type AdEvent =
  | { type: 'conditionsChanged'; conditions: AdConditions }
  | { type: 'consentReopened' }
  | { type: 'consentSettled'; mayRequestAds: boolean }
  | { type: 'consentFailed' }
  | { type: 'loaded'; height: number }
  | { type: 'failed' }
  | { type: 'crashed' }
  | { type: 'timedOut' }
  | { type: 'reported' }
  | { type: 'unmounted' };

/** The slot's whole life. The caller starts the provider when this moves consent to `asking`. */
export function nextAdSlot(slot: AdSlotState, event: AdEvent, now: number): AdSlotState {
  return loadIfReady(openIfDue(apply(slot, event, now), now));
}

function apply(slot: AdSlotState, event: AdEvent, now: number): AdSlotState {
  switch (event.type) {
    case 'conditionsChanged': {
      const { conditions } = event;
      const entered = slot.phase === 'closed' && conditions.onHome && !slot.conditions.onHome;
      const changed = { ...slot, conditions, enteredAt: entered ? now : slot.enteredAt };
      return conditions.tierHasAds ? changed : close(changed);
    }
    case 'consentReopened':
      return { ...slot, consent: 'reviewing' };
    case 'consentSettled':
      return event.mayRequestAds
        ? { ...slot, consent: 'given' }
        : close({ ...slot, consent: 'refused' });
    case 'consentFailed':
      return backOff({ ...slot, consent: 'unasked' }, now);
    case 'loaded':
      if (!isBannerMounted(slot)) return slot;
      // Networks forbid cropping an ad, so one that does not fit is not shown at all.
      return event.height > 0 && event.height <= MAX_BANNER_HEIGHT
        ? { ...slot, phase: 'showing', bannerHeight: event.height, failures: 0 }
        : backOff(slot, now);
    case 'failed':
      // After a failed refresh the banner still holds its last ad.
      return slot.phase === 'loading' ? backOff(slot, now) : slot;
    case 'crashed':
      return backOff(slot, now);
    case 'timedOut':
      return isAdSlotEmpty(slot) ? backOff(slot, now) : slot;
    case 'reported':
      return close({ ...slot, retryAt: now + LONGEST_AD_BACK_OFF });
    case 'unmounted':
      return close({ ...slot, conditions: { ...slot.conditions, onHome: false } });
  }
}

function close(slot: AdSlotState): AdSlotState {
  return { ...slot, phase: 'closed', bannerHeight: MAX_BANNER_HEIGHT };
}

function backOff(slot: AdSlotState, now: number): AdSlotState {
  if (slot.phase === 'closed') return slot;
  const wait = Math.min(FIRST_AD_BACK_OFF * 2 ** slot.failures, LONGEST_AD_BACK_OFF);
  return close({ ...slot, failures: slot.failures + 1, retryAt: now + wait });
}

/** The slot opens only as Home is entered: any later, it could arrive under a finger. */
function openIfDue(slot: AdSlotState, now: number): AdSlotState {
  const { enteredAt, consent } = slot;
  const due =
    enteredAt !== null &&
    enteredAt >= slot.retryAt &&
    now - enteredAt <= AD_ENTRY_WINDOW &&
    isAdSlotWatched(slot) &&
    (consent === 'unasked' || consent === 'given');
  return due ? { ...slot, phase: 'reserved', enteredAt: null } : slot;
}

function loadIfReady(slot: AdSlotState): AdSlotState {
  const ready = slot.phase === 'reserved' && isAdSlotWatched(slot) && slot.conditions.healthAsked;
  if (ready && slot.consent === 'unasked') return { ...slot, consent: 'asking' };
  if (ready && slot.consent === 'given') return { ...slot, phase: 'loading' };
  return slot;
}
