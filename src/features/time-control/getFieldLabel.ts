import type { TFunction } from 'i18next';

/** Prefixes `field` with its `group`, so that repeated fields differ for screen readers. */
export function getFieldLabel(t: TFunction, group: string | undefined, field: string): string {
  return group === undefined ? field : t('editor.fieldInGroup', { group, field });
}
