import { useRuntime } from '@midwatch/state';
import { ConfirmSheet } from '@midwatch/ui';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { StandInAds } from './standInAds';

/** Stands in for the form that a network's own SDK puts over the app. */
export function AdConsentForm(): ReactNode {
  const { network } = useRuntime().services.ads as StandInAds;
  const answer = useStore(network, (state) => state.answerForm);
  return (
    <ConfirmSheet
      title="The stand-in network's consent form"
      detail="A real network asks here what it may use to choose ads."
      confirmLabel="Consent"
      cancelLabel="Refuse"
      open={answer !== null}
      onConfirm={() => answer?.(true)}
      onClose={() => answer?.(false)}
    />
  );
}
