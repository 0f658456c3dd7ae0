import { useTranslation } from 'react-i18next';

import { Notice } from '../../ui/primitives/Notice';

const NOTICE_TONES = {
  pending: 'warning',
  nothingToRestore: 'info',
  unavailable: 'error',
} as const;

/** Says why a purchase or a restore did not unlock Pro. */
export function PaywallNotice({ outcome }: { outcome: keyof typeof NOTICE_TONES }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone={NOTICE_TONES[outcome]}
      title={t(`paywall.${outcome}Title`)}
      message={t(`paywall.${outcome}Message`)}
    />
  );
}
