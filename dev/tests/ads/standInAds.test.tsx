import { createStandInAds } from '../../ads/standInAds';
import { memoryStorage } from '../support/runtime';
import { describeAdProvider } from './providerContract';

describeAdProvider('The stand-in', () => {
  const provider = createStandInAds(memoryStorage(), 'fill');
  const { network } = provider;
  return {
    provider,
    requests: () => network.getState().requests,
    stopFilling: () => network.setState({ outcome: 'nofill' }),
    refuseConsent() {
      network.setState({ consented: null });
      network.subscribe(({ answerForm }) => answerForm?.(false));
    },
  };
});
