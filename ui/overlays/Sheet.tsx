import { Portal } from '@gorhom/portal';
import { type ReactNode, useState } from 'react';
import { SheetPanel, type SheetProps } from './SheetPanel';

/**
 * Its content is drawn at the app's root, so it sees no route context, and the state of an input
 * in it belongs inside it too. Nothing is mounted while it is closed.
 */
export function Sheet(props: SheetProps): ReactNode {
  const [onScreen, setOnScreen] = useState(props.open);
  if (props.open && !onScreen) setOnScreen(true);
  if (!onScreen) return null;
  return (
    <Portal>
      <SheetPanel {...props} onGone={() => setOnScreen(false)} />
    </Portal>
  );
}
