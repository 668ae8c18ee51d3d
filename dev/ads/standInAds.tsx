import type { AdConsent, AdProvider, KeyValueStorage } from '@midwatch/state';
import { createStore } from 'zustand';
import type { AdNetwork, AdNetworkState, AdOutcome } from './network';
import { PlaceholderBanner } from './PlaceholderBanner';

const CONSENT_RECORD = 'stand-in/ad-consent';

export interface StandInAds extends AdProvider {
  network: AdNetwork;
}

export function createStandInAds(storage: KeyValueStorage, outcome: AdOutcome): StandInAds {
  const network = createStore<AdNetworkState>(() => ({
    outcome,
    consented: storage.getString(CONSENT_RECORD) !== 'false',
    answerForm: null,
    requests: 0,
    reports: 0,
  }));

  async function showForm(): Promise<AdConsent> {
    const consented = await new Promise<boolean>((answerForm) => network.setState({ answerForm }));
    network.setState({ consented, answerForm: null });
    storage.set(CONSENT_RECORD, String(consented));
    return { mayRequestAds: consented, hasPrivacyChoices: true };
  }

  return {
    network,
    whyThisAd: 'The stand-in network shows everyone the same placeholder.',
    Banner: (props) => <PlaceholderBanner {...props} network={network} />,
    showPrivacyChoices: showForm,
    reportAd: async () => network.setState(({ reports }) => ({ reports: reports + 1 })),
    async start() {
      const { outcome: chosen, consented } = network.getState();
      if (chosen === 'error') throw new Error('The stand-in network failed to start');
      if (chosen === 'hangAtStart') return new Promise<never>(() => {});
      return consented === null
        ? showForm()
        : { mayRequestAds: consented, hasPrivacyChoices: true };
    },
  };
}
