import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Formatters } from '../formatters';
import { useFormatters } from '../useFormatters';

/** The translation function with the formatters of the same language. */
export interface Localization extends Formatters {
  t: TFunction;
}

export function useLocalization(): Localization {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return useMemo(() => ({ ...formatters, t }), [formatters, t]);
}
