import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getPalette } from '../../graphics/palette';
import { useFormatters } from '../../i18n/useFormatters';
import type { ReportContext } from '../../reports/reportContext';
import { useShowToast } from '../../ui/screen/toastContext';
import { useTheme } from '../../ui/theme/theme';
import { useServices } from '../useAppRuntime';

interface ReportRequest {
  /** The file name without an extension. */
  baseName: string;
  buildReport: (context: ReportContext) => string | Promise<string>;
}

function useReportContext(): ReportContext {
  const { t, i18n } = useTranslation();
  const formatters = useFormatters();
  const { direction, isColorBlind } = useTheme();
  const palettes = {
    light: getPalette('light', isColorBlind),
    dark: getPalette('dark', isColorBlind),
  };
  return { t, formatters, languageTag: i18n.language, direction, palettes, isColorBlind };
}

/** Builds a report in the app's language and opens the share sheet. A failure shows a toast. */
export function useShareReport() {
  const { files } = useServices();
  const context = useReportContext();
  const showToast = useShowToast();
  const { mutate, isPending } = useMutation({
    mutationFn: async ({ baseName, buildReport }: ReportRequest) =>
      files.shareFile({ baseName, format: 'html', chunks: [await buildReport(context)] }),
    onError: () => showToast({ message: context.t('report.shareFailed') }),
  });
  return { shareReport: mutate, isSharing: isPending };
}
