import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../primitives/Button';
import { ButtonRow } from '../primitives/ButtonRow';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy,
  onConfirm,
  onCancel,
  children,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={title} message={message} onClose={onCancel}>
      {children}
      <ButtonRow>
        <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onCancel} />
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          isBusy={isBusy}
          onPress={onConfirm}
        />
      </ButtonRow>
    </Sheet>
  );
}
