import type { ComponentType } from 'react';

export interface AdSlotProps {
  /** Opens the paywall. */
  onUpgrade: () => void;
}

/** The banner on Home. It is mounted only for a free user who is online. */
export type AdSlot = ComponentType<AdSlotProps>;
