import type { Server } from '@midwatch/core';
import { turnWriteModeOff, useRuntime, useWriteMode } from '@midwatch/state';
import { Icon, IconButton, NavBarIcons, Touchable } from '@midwatch/ui';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { t } from '../strings';
import { useOpenChanges } from '../useOpenChanges';
import { TurnOnSheet, useTurnOnPrompt } from './TurnOnSheet';

/** The toggle and, while no banner carries it, the way to Changes. */
export function WriteModeControls({ server }: { server: Server }): ReactNode {
  const runtime = useRuntime();
  const isOn = useWriteMode(server.id);
  const openChanges = useOpenChanges(server.id);
  const prompt = useTurnOnPrompt();
  return (
    <NavBarIcons>
      {openChanges && !isOn && (
        <IconButton label={t('changes')} icon={History} onPress={openChanges} />
      )}
      <Touchable
        aria-label={t('writeMode')}
        aria-pressed={isOn}
        accessibilityState={{ selected: isOn }}
        style={{ alignItems: 'center' }}
        onPress={() => (isOn ? turnWriteModeOff(runtime) : prompt.ask())}
      >
        <Icon glyph={isOn ? LockOpen : Lock} color={isOn ? 'down' : 'accent'} size={22} />
      </Touchable>
      <TurnOnSheet
        serverId={server.id}
        prompt={prompt}
        title={t('turnOnTitle', { name: server.name })}
        detail={t('turnOnDetail')}
      />
    </NavBarIcons>
  );
}
