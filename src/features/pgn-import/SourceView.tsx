import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { usePgnImport } from '../../state/pgn/usePgnImport';
import { Screen } from '../../ui/screen/Screen';
import { StackHeader } from '../../ui/screen/StackHeader';
import { ProgressSheet } from '../../ui/transfer/ProgressSheet';
import { PasteSheet } from './PasteSheet';
import { PreviewSheet } from './PreviewSheet';
import { SourceOptions } from './SourceOptions';

/** The screen up to the end of the import. At most one of its sheets is open. */
export function SourceView(pgnImport: ReturnType<typeof usePgnImport>) {
  const { t } = useTranslation();
  const { state, progress, cancelTask, resetImport } = pgnImport;
  /** Null unless the user is pasting. The text outlives a preview that the user closes. */
  const [pastedText, setPastedText] = useState<string | null>(null);
  const errorCode = state.status === 'rejected' ? state.code : null;

  function changePastedText(text: string | null) {
    setPastedText(text);
    resetImport();
  }

  function renderSheet() {
    if (progress !== null) {
      return (
        <ProgressSheet
          title={t('pgn.title')}
          label={state.status === 'preview' ? t('backup.restoring') : t('backup.checking')}
          progress={progress}
          onCancel={cancelTask}
        />
      );
    }
    if (state.status === 'preview') {
      return (
        <PreviewSheet
          preview={state.preview}
          hasImportFailed={state.hasImportFailed}
          fallbackControl={pgnImport.fallbackControl}
          onChooseControl={pgnImport.setFallbackControl}
          onImport={() => void pgnImport.importPreview(state.preview)}
          onClose={resetImport}
        />
      );
    }
    return (
      pastedText !== null && (
        <PasteSheet
          text={pastedText}
          errorCode={errorCode}
          onChangeText={changePastedText}
          onSubmit={() => void pgnImport.previewText(pastedText)}
          onClose={() => changePastedText(null)}
        />
      )
    );
  }

  return (
    <Screen header={<StackHeader title={t('pgn.title')} />}>
      <SourceOptions
        errorCode={pastedText === null ? errorCode : null}
        onChooseFile={() => void pgnImport.previewFile()}
        onPaste={() => changePastedText('')}
      />
      {renderSheet()}
    </Screen>
  );
}
