import { Portal } from '@gorhom/portal';
import { type ReactNode, useId, useState } from 'react';
import { SheetPanel, type SheetProps } from './SheetPanel';

/**
 * Its content is drawn at the app's root, so it sees no route context. It puts the keyboard away,
 * and is no place for an input. Nothing is mounted while it is closed.
 */
export function Sheet(props: SheetProps): ReactNode {
  // The portal lists sheets without keys, so one would inherit the slide of another that is closing.
  const key = useId();
  const [onScreen, setOnScreen] = useState(props.open);
  if (props.open && !onScreen) setOnScreen(true);
  if (!onScreen) return null;
  return (
    <Portal>
      <SheetPanel key={key} {...props} onGone={() => setOnScreen(false)} />
    </Portal>
  );
}
