import { defineStrings } from '@midwatch/ui';

export const t = defineStrings('deadEnds', {
  unknownTitle: 'This link leads nowhere',
  unknownDetail: 'It may be mistyped, or made for another version of Midwatch.',
  crashedTitle: 'This screen stopped working',
  crashedDetail: 'Your servers and keys are untouched.',
  goToFleet: 'Go to the fleet',
});
