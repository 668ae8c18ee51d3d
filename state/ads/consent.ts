import { createStore, useStore } from 'zustand';
import { perRuntime, type Runtime, useRuntime } from '../runtime';
import { useTierHasAds } from '../tier';
import type { AdConsent, AdProvider } from './AdProvider';
import { adSlotOf, sendAdEvent, useAdSlot } from './adSlot';

/** Null until the provider has started. */
export const lastConsentOf = perRuntime(() => createStore<AdConsent | null>(() => null));

/** Gives false if the provider failed. */
async function settleConsent(
  runtime: Runtime,
  provider: AdProvider,
  { review }: { review: boolean },
): Promise<boolean> {
  const last = lastConsentOf(runtime);
  try {
    let consent = last.getState() ?? (await provider.start());
    last.setState(consent, true);
    if (review && provider.showPrivacyChoices) {
      consent = await provider.showPrivacyChoices();
      last.setState(consent, true);
    }
    sendAdEvent(runtime, { type: 'consentSettled', mayRequestAds: consent.mayRequestAds });
    return true;
  } catch {
    sendAdEvent(runtime, { type: 'consentFailed' });
    return false;
  }
}

/** Starts the provider whenever the slot calls for it. Returns the way to stop. */
export function startOnDemand(runtime: Runtime, provider: AdProvider): () => void {
  return adSlotOf(runtime).subscribe((slot, before) => {
    if (slot.consent === 'asking' && before.consent !== 'asking') {
      void settleConsent(runtime, provider, { review: false });
    }
  });
}

/** The way to show the network's privacy form, or null if there is none to offer now. */
export function usePrivacyChoices(): (() => Promise<boolean>) | null {
  const runtime = useRuntime();
  const tierHasAds = useTierHasAds();
  const offered = useStore(lastConsentOf(runtime), (last) => last?.hasPrivacyChoices ?? true);
  const starting = useAdSlot((slot) => slot.consent === 'asking');
  const provider = runtime.services.ads;
  if (!tierHasAds || !offered || starting || !provider?.showPrivacyChoices) return null;

  return async () => {
    if (adSlotOf(runtime).getState().consent === 'reviewing') return true;
    sendAdEvent(runtime, { type: 'consentReopened' });
    return settleConsent(runtime, provider, { review: true });
  };
}
