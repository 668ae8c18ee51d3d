import { defineStrings } from '@midwatch/ui';

export const t = defineStrings('lock', {
  appName: 'Midwatch',
  locked: 'Midwatch is locked',
  howToUnlock: 'Use your face, fingerprint or device passcode.',
  tryAgain: 'Try again',
  unlockPrompt: 'Unlock Midwatch',
  turnOnPrompt: 'Confirm that it is you to turn the lock on',
  turnOffPrompt: 'Confirm that it is you to turn the lock off',

  noPasscode: 'Auto-lock is off',
  noPasscodeDetail:
    'This device has no passcode. Set one in the system’s settings, then turn auto-lock on again.',
  dismiss: 'Dismiss',

  section: 'Security',
  autoLock: 'Auto-lock',
  autoLockDetail:
    'Asks for your face, fingerprint or device passcode when Midwatch starts and when you come back to it.',
  timeoutSection: 'Lock after leaving the app',
  immediately: 'Immediately',
  minutes_one: '{{count}} minute',
  minutes_other: '{{count}} minutes',
  noScreenshots: 'Android also blocks screenshots of Midwatch while the lock is on.',
});
