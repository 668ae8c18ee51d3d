import { MAX_BANNER_HEIGHT } from '@midwatch/core';
import { SPACE, TOUCH_TARGET } from '@midwatch/ui';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const RULE_WIDTH = 1;

/** The height of the open slot. No ad and no text size changes it. */
export function useSlotHeight(): number {
  const { bottom } = useSafeAreaInsets();
  return RULE_WIDTH + TOUCH_TARGET + MAX_BANNER_HEIGHT + Math.max(bottom, SPACE.sm);
}
