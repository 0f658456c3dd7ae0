import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../primitives/Button';
import { ButtonRow } from '../primitives/ButtonRow';
import { Notice } from '../primitives/Notice';
import { DiscardChangesSheet } from './DiscardChangesSheet';
import { Sheet } from './Sheet';

interface FormSheetProps {
  title: string;
  message?: string;
  /** While true, dismissing the sheet other than by Cancel asks for confirmation. */
  hasChanges: boolean;
  isSaving?: boolean;
  hasSaveFailed?: boolean;
  saveLabel?: string;
  onSave: () => void;
  onClose: () => void;
  /** The fields. Their state must live in the caller: they unmount during the confirmation. */
  children: ReactNode;
}

export function FormSheet({
  title,
  message,
  hasChanges,
  isSaving,
  hasSaveFailed = false,
  saveLabel,
  onSave,
  onClose,
  children,
}: FormSheetProps) {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  if (isConfirmingDiscard) {
    return (
      <DiscardChangesSheet
        onDiscard={onClose}
        onKeepEditing={() => setIsConfirmingDiscard(false)}
      />
    );
  }
  return (
    <Sheet
      title={title}
      message={message}
      onClose={hasChanges ? () => setIsConfirmingDiscard(true) : onClose}
    >
      {children}
      {hasSaveFailed && <Notice tone="error" title={t('common.saveFailed')} />}
      <ButtonRow>
        <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
        <Button label={saveLabel ?? t('common.save')} isBusy={isSaving} onPress={onSave} />
      </ButtonRow>
    </Sheet>
  );
}
