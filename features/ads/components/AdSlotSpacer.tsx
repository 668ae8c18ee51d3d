import { useAdSlot } from '@midwatch/state';
import { View } from '@midwatch/ui';
import { type ReactNode, useState } from 'react';
import { useSlotHeight } from '../useSlotHeight';

/**
 * Takes over the height of a slot that collapses. Without it, a list that is scrolled to its end
 * would slide down into the freed space, just as a finger comes down on it.
 */
export function AdSlotSpacer(): ReactNode {
  const open = useAdSlot((slot) => slot.phase !== 'closed');
  const [wasOpen, setWasOpen] = useState(open);
  if (open && !wasOpen) setWasOpen(true);
  const height = useSlotHeight();
  return <View height={wasOpen && !open ? height : 0} />;
}
