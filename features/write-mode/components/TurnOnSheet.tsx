import { turnWriteModeOn, useAllowance, useRuntime } from '@midwatch/state';
import { ConfirmSheet } from '@midwatch/ui';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { routes } from '../../common';
import { t } from '../strings';

interface TurnOnPrompt {
  open: boolean;
  /** Opens the sheet or, on the free tier, Upgrade. */
  ask: () => void;
  close: () => void;
}

export function useTurnOnPrompt(): TurnOnPrompt {
  const { writeMode } = useAllowance();
  const [open, setOpen] = useState(false);
  return {
    open: open && writeMode,
    ask: () => (writeMode ? setOpen(true) : router.navigate(routes.upgrade('writeMode'))),
    close: () => setOpen(false),
  };
}

interface TurnOnSheetProps {
  serverId: string;
  prompt: TurnOnPrompt;
  title: string;
  detail: string;
  onTurnedOn?: () => void;
}

export function TurnOnSheet({
  serverId,
  prompt,
  onTurnedOn,
  ...words
}: TurnOnSheetProps): ReactNode {
  const runtime = useRuntime();
  return (
    <ConfirmSheet
      {...words}
      open={prompt.open}
      confirmLabel={t('turnOn')}
      danger
      onClose={prompt.close}
      onConfirm={() => {
        prompt.close();
        turnWriteModeOn(runtime, serverId);
        onTurnedOn?.();
      }}
    />
  );
}
