import { useTranslation } from 'react-i18next';

import type { PgnErrorCode } from '../../state/pgn/usePgnImport';
import { TextField } from '../../ui/primitives/TextField';
import { FormSheet } from '../../ui/sheets/FormSheet';
import { EXAMPLE_MOVETEXT, getErrorText } from './getErrorText';

interface PasteSheetProps {
  text: string;
  errorCode: PgnErrorCode | null;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
  onClose: () => void;
}

export function PasteSheet({ text, errorCode, onChangeText, onSubmit, onClose }: PasteSheetProps) {
  const { t } = useTranslation();
  const errorText = errorCode === null ? undefined : getErrorText(t, errorCode);
  return (
    <FormSheet
      title={t('pgn.paste')}
      hasChanges={text !== ''}
      saveLabel={t('pgn.continue')}
      onSave={onSubmit}
      onClose={onClose}
    >
      <TextField
        label={t('pgn.pasteLabel')}
        placeholder={EXAMPLE_MOVETEXT}
        value={text}
        onChangeText={onChangeText}
        error={errorCode === 'oversized' ? errorText?.message : errorText?.title}
        multiline
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
      />
    </FormSheet>
  );
}
