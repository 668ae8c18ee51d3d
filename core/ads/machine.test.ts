import fc from 'fast-check';
import { MINUTE, SECOND } from '../model';
import { nextAdSlot } from './machine';
import { INITIAL_AD_SLOT, isBannerMounted, mayRequestAd } from './slot';

const READY = { tierHasAds: true, onHome: true, awake: true, healthAsked: true };
const when = (change = {}) => ({ type: 'conditionsChanged', conditions: { ...READY, ...change } });
const consent = (mayRequestAds) => ({ type: 'consentSettled', mayRequestAds });
const loaded = (height = 50) => ({ type: 'loaded', height });
const FAILED = { type: 'failed' };
const LOADING = [when(), consent(true)];
const SHOWING = [...LOADING, loaded()];
const REENTER = [when({ onHome: false }), when()];

/** A number among the steps lets that much time pass. */
function play(...steps) {
  let now = 0;
  let slot = INITIAL_AD_SLOT;
  for (const step of steps) {
    if (typeof step === 'number') now += step;
    else slot = nextAdSlot(slot, step, now);
  }
  return { ...slot, wait: slot.retryAt - now };
}

describe('the ad slot', () => {
  it('reserves its space, waits for health, settles consent, and only then loads', () => {
    const early = when({ healthAsked: false });
    expect(play(early)).toMatchObject({ phase: 'reserved', consent: 'unasked' });
    expect(play(early, when())).toMatchObject({ phase: 'reserved', consent: 'asking' });
    expect(play(...LOADING).phase).toBe('loading');
    expect(play(...SHOWING)).toMatchObject({ phase: 'showing', bannerHeight: 50 });
  });

  it.each([
    FAILED,
    { type: 'crashed' },
    { type: 'timedOut' },
    { type: 'consentFailed' },
    loaded(61),
    loaded(0),
    loaded(NaN),
  ])('collapses and backs off on %o', (event) => {
    expect(play(...LOADING, event)).toMatchObject({ phase: 'closed', wait: 30 * SECOND });
  });

  it('keeps the ad that is showing when a refresh fails', () => {
    expect(play(...SHOWING, FAILED, { type: 'timedOut' }).phase).toBe('showing');
  });

  it('reopens only on an entry to Home that follows the back-off', () => {
    const collapsed = [...LOADING, FAILED];
    expect(play(...collapsed, MINUTE, when({ awake: false }), when()).phase).toBe('closed');
    expect(play(...collapsed, 29 * SECOND, ...REENTER, SECOND, when()).phase).toBe('closed');
    expect(play(...collapsed, 30 * SECOND, ...REENTER).phase).toBe('loading');
  });

  it('doubles the back-off up to 15 minutes, and starts again once an ad has shown', () => {
    const retry = [15 * MINUTE, ...REENTER];
    const failing = (times) => [
      ...LOADING,
      FAILED,
      ...Array(times)
        .fill([...retry, FAILED])
        .flat(),
    ];
    const waits = [0, 1, 2, 4, 5, 9].map((times) => play(...failing(times)).wait / SECOND);
    expect(waits).toEqual([30, 60, 120, 480, 900, 900]);
    expect(play(...failing(4), ...retry, loaded(), { type: 'crashed' }).wait).toBe(30 * SECOND);
  });

  it('waits for the next entry when the store is slow to name the tier', () => {
    const unknown = when({ tierHasAds: false });
    expect(play(unknown, SECOND, when()).phase).toBe('reserved');
    expect(play(unknown, 5 * SECOND, when()).phase).toBe('closed');
    expect(play(unknown, 5 * SECOND, when(), ...REENTER).phase).toBe('reserved');
  });

  it('stays closed while consent is refused, and returns on the entry after it is given', () => {
    const refused = [...SHOWING, { type: 'consentReopened' }, consent(false), ...REENTER, MINUTE];
    expect(play(...refused).phase).toBe('closed');
    expect(play(...refused, consent(true)).phase).toBe('closed');
    expect(play(...refused, consent(true), ...REENTER).phase).toBe('loading');
  });

  it('holds no space again for a provider that is still starting', () => {
    expect(play(when(), { type: 'timedOut' }, MINUTE, ...REENTER).phase).toBe('closed');
  });

  it('stays away for 15 minutes after a report', () => {
    const reported = [...SHOWING, { type: 'reported' }];
    expect(play(...reported, 14 * MINUTE, ...REENTER).phase).toBe('closed');
    expect(play(...reported, 15 * MINUTE, ...REENTER).phase).toBe('loading');
  });
});

describe('the ad slot under random events', () => {
  const mostly = fc.nat(4).map((value) => value > 0);
  const conditions = fc.record({
    tierHasAds: mostly,
    onHome: mostly,
    awake: mostly,
    healthAsked: mostly,
  });
  const event = fc.oneof(
    { weight: 4, arbitrary: conditions.map(when) },
    { weight: 2, arbitrary: mostly.map(consent) },
    { weight: 2, arbitrary: fc.oneof(fc.constant(50), fc.nat(300), fc.double()).map(loaded) },
    {
      weight: 2,
      arbitrary: fc.record({
        type: fc.constantFrom(
          'failed',
          'crashed',
          'timedOut',
          'reported',
          'unmounted',
          'consentReopened',
          'consentFailed',
        ),
      }),
    },
  );
  const pause = fc.constantFrom(0, 100, 3 * SECOND, 20 * SECOND, 20 * MINUTE);
  const steps = fc.array(fc.tuple(pause, event), { minLength: 60, maxLength: 120 });

  function brokenPromises({ before, after, event, now, enteredAt, closedAt }) {
    const { tierHasAds, onHome, awake, healthAsked } = after.conditions;
    const watched = tierHasAds && onHome && awake;
    const opened = before.phase === 'closed' && after.phase !== 'closed';
    const mounted = !isBannerMounted(before) && isBannerMounted(after);
    const started = before.consent !== 'asking' && after.consent === 'asking';
    const harmless = ['failed', 'timedOut', 'conditionsChanged'].includes(event.type);
    return Object.entries({
      'open on Pro': !tierHasAds && after.phase !== 'closed',
      'open though refused': after.consent === 'refused' && after.phase !== 'closed',
      'too tall': !(after.bannerHeight > 0 && after.bannerHeight <= 60),
      'opened late in a visit': opened && now - enteredAt.time > 2 * SECOND,
      'reopened in one visit': opened && closedAt.step >= enteredAt.step,
      'opened during back-off': opened && now < before.retryAt,
      'ahead of health': (started || mounted) && !(watched && healthAsked),
      'mounted without consent': mounted && after.consent !== 'given',
      'active unseen': mayRequestAd(after) && !watched,
      'lost its ad':
        before.phase === 'showing' && harmless && tierHasAds && after.phase !== 'showing',
    }).flatMap(([name, broken]) => (broken ? [name] : []));
  }

  it('keeps every promise', () => {
    const moves = new Set();
    fc.assert(
      fc.property(steps, (sequence) => {
        let [before, now] = [INITIAL_AD_SLOT, 0];
        let [enteredAt, closedAt] = [{ step: -1, time: -Infinity }, { step: -1 }];
        const broken = sequence.flatMap(([wait, event], step) => {
          now += wait;
          const after = nextAdSlot(before, event, now);
          if (after.conditions.onHome && !before.conditions.onHome) enteredAt = { step, time: now };
          if (after.phase === 'closed' && before.phase !== 'closed') closedAt = { step };
          const found = brokenPromises({ before, after, event, now, enteredAt, closedAt });
          if (after.phase !== before.phase) moves.add(`${before.phase} > ${after.phase}`);
          before = after;
          return found;
        });
        expect(broken).toEqual([]);
      }),
      { seed: 4, numRuns: 500 },
    );
    expect([...moves].sort()).toEqual([
      'closed > loading',
      'closed > reserved',
      'loading > closed',
      'loading > showing',
      'reserved > closed',
      'reserved > loading',
      'showing > closed',
    ]);
  });
});
