import { IconButton, NavBarIcons } from '@midwatch/ui';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { t } from '../strings';

interface StepsProps {
  through: 'Run' | 'Match';
  /** A step without its function is disabled. */
  onPrevious?: () => void;
  onNext?: () => void;
  loadingNext?: boolean;
}

export function Steps({ through, onPrevious, onNext, loadingNext }: StepsProps): ReactNode {
  return (
    <NavBarIcons>
      <IconButton
        label={t(`previous${through}`)}
        icon={ChevronUp}
        disabled={!onPrevious}
        onPress={() => onPrevious?.()}
      />
      <IconButton
        label={t(`next${through}`)}
        icon={ChevronDown}
        disabled={!onNext}
        busy={loadingNext}
        onPress={() => onNext?.()}
      />
    </NavBarIcons>
  );
}
