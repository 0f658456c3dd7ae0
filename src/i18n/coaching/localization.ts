import { useTranslation } from 'react-i18next';

import type { TextContext } from '../../reports/reportContext';
import type { Formatters } from '../formatters';
import { useFormatters } from '../useFormatters';

export type Localization = TextContext & Formatters;

export function useLocalization(): Localization {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return { ...formatters, t, formatters };
}
