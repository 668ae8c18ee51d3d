import { withRound } from './news';
import { NEVER_CHECKED } from './snapshot';

const services = { db: { state: 'pass', pingMs: 1 } };

test.each([
  [29, 32, 0],
  [100, 110, 0],
  [20, 45, null],
  [100, 160, null],
])(
  'as the Date header goes from %d to %d s off the phone, a drift of 0 becomes %s',
  (before, now, drift) => {
    const measured = { ...NEVER_CHECKED, driftSec: 0, behindPhoneSec: before };
    expect(withRound(measured, { services, api: null, behindPhoneSec: now }, 0).driftSec).toBe(
      drift,
    );
  },
);
