import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

import { useGoBack } from '../../ui/screen/useGoBack';
import { DiscardChangesSheet } from '../../ui/sheets/DiscardChangesSheet';

/** Asks for confirmation before the screen closes while `hasUnsavedMoves` is true. */
export function UnsavedMovesGuard({ hasUnsavedMoves }: { hasUnsavedMoves: boolean }) {
  const goBack = useGoBack();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isDiscarded, setIsDiscarded] = useState(false);
  const allowRemoval = usePreventRemove(hasUnsavedMoves && !isDiscarded, () =>
    setIsConfirming(true),
  );

  function discardMoves() {
    setIsConfirming(false);
    setIsDiscarded(true);
    allowRemoval();
    goBack();
  }

  return (
    isConfirming && (
      <DiscardChangesSheet onDiscard={discardMoves} onKeepEditing={() => setIsConfirming(false)} />
    )
  );
}
