import { MAX_BANNER_HEIGHT, MINUTE, SECOND } from '@midwatch/core';
import type { AdProvider } from '@midwatch/state';
import { ThemeProvider } from '@midwatch/ui';
import { render, screen } from '@testing-library/react-native';
import { pass } from './pass';

/** An adapter, with a hand on the network (or the mocked SDK) behind it. */
interface Rig {
  provider: AdProvider;
  /** How many ads the network has been asked for. */
  requests(): number;
  /** Makes every later request fail. */
  stopFilling(): void;
  /** Makes the user refuse every later consent form. */
  refuseConsent(): void;
}

/** What the slot counts on in every provider. `makeRig` gives one that consents and fills. */
export function describeAdProvider(name: string, makeRig: () => Rig) {
  describe(`${name}, as an ad provider`, () => {
    let rig: Rig;
    beforeEach(() => {
      jest.useFakeTimers();
      rig = makeRig();
    });

    async function mountBanner(width = 320) {
      const { Banner } = rig.provider;
      const reports = { onLoaded: jest.fn(), onFailed: jest.fn() };
      const banner = (active) => (
        <Banner width={width} maxHeight={MAX_BANNER_HEIGHT} active={active} {...reports} />
      );
      await rig.provider.start();
      render(banner(true), { wrapper: ThemeProvider });
      await pass(5 * SECOND);
      return { ...reports, setActive: (active) => screen.rerender(banner(active)) };
    }

    it('settles consent without requesting an ad', async () => {
      expect(await rig.provider.start()).toEqual({
        mayRequestAds: true,
        hasPrivacyChoices: expect.any(Boolean),
      });
      await pass(2 * MINUTE);
      expect(rig.requests()).toBe(0);
    });

    it('treats refused consent as an answer, not as a failure', async () => {
      rig.refuseConsent();
      // Some networks may still serve ads that use no personal data.
      const answer = { mayRequestAds: expect.any(Boolean), hasPrivacyChoices: true };
      expect(await rig.provider.start()).toEqual(answer);
      expect(await rig.provider.showPrivacyChoices()).toEqual(answer);
      expect(rig.requests()).toBe(0);
    });

    it.each([320, 430])('loads one ad that fits, %i points wide', async (width) => {
      const { onLoaded, onFailed } = await mountBanner(width);
      expect(rig.requests()).toBe(1);
      expect(onFailed).not.toHaveBeenCalled();
      expect(onLoaded).toHaveBeenCalledTimes(1);
      expect(onLoaded.mock.lastCall[0]).toBeGreaterThan(0);
      expect(onLoaded.mock.lastCall[0]).toBeLessThanOrEqual(MAX_BANNER_HEIGHT);
    });

    it('reports no fill as a failure', async () => {
      rig.stopFilling();
      const { onLoaded, onFailed } = await mountBanner();
      expect(onFailed).toHaveBeenCalledTimes(1);
      expect(onLoaded).not.toHaveBeenCalled();
    });

    it('requests nothing while inactive, or once unmounted', async () => {
      const { setActive } = await mountBanner();
      setActive(false);
      await pass(10 * MINUTE);
      expect(rig.requests()).toBe(1);
      setActive(true);
      await pass(5 * SECOND);
      const before = rig.requests();
      screen.unmount();
      await pass(10 * MINUTE);
      expect(rig.requests()).toBe(before);
    });

    it('refreshes at most once a minute, however often it is woken', async () => {
      const { setActive } = await mountBanner();
      for (let seconds = 10; seconds < 180; seconds += 5) {
        setActive(false);
        setActive(true);
        await pass(5 * SECOND);
        expect(rig.requests()).toBeLessThanOrEqual(1 + Math.floor(seconds / 60));
      }
    });

    it('goes on drawing its ad after a failed refresh', async () => {
      const { onFailed } = await mountBanner();
      const drawn = JSON.stringify(screen.toJSON());
      rig.stopFilling();
      await pass(5 * MINUTE);
      expect(onFailed).toHaveBeenCalled();
      expect(JSON.stringify(screen.toJSON())).toBe(drawn);
    });

    it('explains its ads, and takes a report of one that has left the screen', async () => {
      await mountBanner();
      screen.unmount();
      expect(rig.provider.whyThisAd).toMatch(/\S/);
      await expect(rig.provider.reportAd()).resolves.toBeUndefined();
    });
  });
}
