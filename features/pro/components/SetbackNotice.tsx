import { type Glyph, Notice, type Tone } from '@midwatch/ui';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { t } from '../strings';
import type { Setback } from '../useCheckout';

const LOOKS: Record<Setback, { tone?: Tone; icon?: Glyph }> = {
  cancelled: {},
  nothingToRestore: {},
  pending: { tone: 'accent', icon: Clock },
  purchaseFailed: { tone: 'down', icon: CircleAlert },
  restoreFailed: { tone: 'down', icon: CircleAlert },
};

export function SetbackNotice({ setback }: { setback: Setback }): ReactNode {
  return <Notice title={t(setback)} detail={t(`${setback}Detail`)} {...LOOKS[setback]} />;
}
