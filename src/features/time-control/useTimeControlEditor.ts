import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

import type { TimeControl } from '../../domain/time-control/timeControl';
import {
  createTimeControlForm,
  type TimeControlForm,
} from '../../domain/time-control/timeControlForm';
import { validateTimeControlForm } from '../../domain/time-control/validateTimeControlForm';
import { useSaveControlMutation } from '../../state/timeControlQueries';
import { useServices } from '../../state/useAppRuntime';
import { useGoBack } from '../../ui/screen/useGoBack';

/** Edits `control`, or a new control when it is undefined. */
export function useTimeControlEditor(control: TimeControl | undefined) {
  const { createId, timeSource } = useServices();
  const goBack = useGoBack();
  const saveMutation = useSaveControlMutation();
  const [form, setForm] = useState(() => createTimeControlForm(control));
  const [hasChanges, setHasChanges] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const allowRemoval = usePreventRemove(hasChanges, () => setIsConfirmingDiscard(true));
  const validation = validateTimeControlForm(form);

  function updateForm(changes: Partial<TimeControlForm>) {
    setForm({ ...form, ...changes });
    setHasChanges(true);
  }

  function closeEditor() {
    setHasChanges(false);
    setIsConfirmingDiscard(false);
    allowRemoval();
    goBack();
  }

  function submitForm() {
    setHasSubmitted(true);
    const { name, sideControls } = validation;
    if (name === undefined || sideControls === undefined || saveMutation.isSuccess) {
      return;
    }
    saveMutation.mutate(
      {
        id: control?.id ?? createId(),
        name,
        ...sideControls,
        isPreset: false,
        isTournamentStart: form.isTournamentStart,
        createdAt: control?.createdAt ?? new Date(timeSource.getEpochMs()).toISOString(),
      },
      { onSuccess: closeEditor },
    );
  }

  return {
    form,
    validation,
    hasSubmitted,
    isSaving: saveMutation.isPending,
    hasSaveFailed: saveMutation.isError,
    isConfirmingDiscard,
    updateForm,
    submitForm,
    closeEditor,
    cancelDiscard: () => setIsConfirmingDiscard(false),
  };
}
