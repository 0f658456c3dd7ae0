import { useTranslation } from 'react-i18next';

import type { TimeControl } from '../../domain/time-control/timeControl';
import { useDeleteControlMutation, useSaveControlMutation } from '../../state/timeControlQueries';
import { useShowToast } from '../../ui/screen/toastContext';

/** Returns a function that deletes a custom control and offers Undo. */
export function useDeleteControl(): (control: TimeControl) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const deleteMutation = useDeleteControlMutation();
  const saveMutation = useSaveControlMutation();
  const onError = () => showToast({ message: t('common.saveFailed') });

  return (control) => {
    const undoAction = {
      label: t('common.undo'),
      onPress: () => saveMutation.mutate(control, { onError }),
    };
    deleteMutation.mutate(control.id, {
      onSuccess: () => showToast({ message: t('home.controlDeleted'), action: undoAction }),
      onError,
    });
  };
}
