import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../state/useAppRuntime';
import { useIsOnline } from '../../../state/useIsOnline';
import { useShowToast } from '../../../ui/screen/toastContext';

/** Publishes a PGN on the analysis site, calls `onPublished`, then opens the game in the browser. */
export function useOpenAnalysis(onPublished: () => void) {
  const { t } = useTranslation();
  const { analysis, openUrl, logError } = useServices();
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  const { mutate, isPending, isError } = useMutation({
    mutationFn: (pgn: string) => analysis.importGame(pgn),
  });

  function openPublishedGame(url: string) {
    onPublished();
    openUrl(url).catch((error: unknown) => {
      logError(error);
      showToast({ message: t('analysis.unavailable') });
    });
  }

  function openAnalysis(pgn: string) {
    if (isOnline) {
      // This callback is skipped after the caller unmounts, so Cancel never opens the browser.
      mutate(pgn, { onSuccess: openPublishedGame });
    }
  }

  const requestError = isError ? t('analysis.unavailable') : null;
  return { openAnalysis, isPending, errorMessage: isOnline ? requestError : t('common.offline') };
}
