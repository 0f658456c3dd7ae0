import { useState } from 'react';

import { decodePgn } from '../../domain/pgn/decodePgn';
import { MAX_PGN_BYTES } from '../../domain/pgn/importLimits';
import type { TimeControl } from '../../domain/time-control/timeControl';
import { invalidateArchiveQueries } from '../queryClient';
import { useAppRuntime } from '../useAppRuntime';
import { useProgressTask } from '../useProgressTask';
import { createEmptyReport, importGames, type ImportReport } from './importGames';
import { type ImportPreview, previewImport } from './previewImport';

export type PgnErrorCode = 'oversized' | 'unreadable' | 'noGames';

type PgnImportState =
  | { status: 'idle' }
  | { status: 'rejected'; code: PgnErrorCode }
  | { status: 'preview'; preview: ImportPreview; hasImportFailed: boolean }
  | { status: 'done'; report: ImportReport };

interface PgnSource {
  sizeBytes: number;
  readText: () => Promise<string>;
}

/** A file without a new game has nothing to confirm, so its reasons are shown at once. */
function getStateAfterPreview(preview: ImportPreview): PgnImportState {
  if (preview.candidates.length > 0) {
    return { status: 'preview', preview, hasImportFailed: false };
  }
  return preview.skippedGames.length > 0
    ? { status: 'done', report: createEmptyReport(preview) }
    : { status: 'rejected', code: 'noGames' };
}

export function usePgnImport() {
  const { database, queryClient, services } = useAppRuntime();
  const { createId, files, logError } = services;
  const [state, setState] = useState<PgnImportState>({ status: 'idle' });
  const [fallbackControl, setFallbackControl] = useState<TimeControl | null>(null);
  const { progress, runTask, cancelTask } = useProgressTask();

  function resetImport() {
    setState({ status: 'idle' });
    setFallbackControl(null);
  }

  async function previewSource(pendingSource: Promise<PgnSource | null>) {
    resetImport();
    try {
      const source = await pendingSource;
      if (source && source.sizeBytes > MAX_PGN_BYTES) {
        setState({ status: 'rejected', code: 'oversized' });
      } else if (source) {
        const preview = await runTask(async (reportProgress) =>
          previewImport({ database, createId, reportProgress }, await source.readText()),
        );
        if (preview !== null) setState(getStateAfterPreview(preview));
      }
    } catch (error) {
      logError(error);
      setState({ status: 'rejected', code: 'unreadable' });
    }
  }

  async function pickSource(): Promise<PgnSource | null> {
    const file = await files.pickFile();
    return (
      file && { sizeBytes: file.sizeBytes, readText: async () => decodePgn(await file.readBytes()) }
    );
  }

  async function importPreview(preview: ImportPreview) {
    try {
      const report = await runTask((reportProgress) =>
        importGames({ database, createId, reportProgress }, preview, fallbackControl),
      );
      if (report !== null) {
        setState({ status: 'done', report });
        void invalidateArchiveQueries(queryClient);
      }
    } catch (error) {
      logError(error);
      setState({ status: 'preview', preview, hasImportFailed: true });
    }
  }

  return {
    state,
    progress,
    fallbackControl,
    setFallbackControl,
    previewFile: () => previewSource(pickSource()),
    previewText: (text: string) =>
      previewSource(
        Promise.resolve({ sizeBytes: text.length, readText: () => Promise.resolve(text) }),
      ),
    importPreview,
    cancelTask,
    resetImport,
  };
}
