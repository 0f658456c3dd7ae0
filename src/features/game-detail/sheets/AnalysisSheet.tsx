import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Game } from '../../../domain/game/game';
import { writePgn } from '../../../domain/pgn/writePgn';
import { Notice } from '../../../ui/primitives/Notice';
import { SwitchRow } from '../../../ui/primitives/SwitchRow';
import { ConfirmSheet } from '../../../ui/sheets/ConfirmSheet';
import { useOpenAnalysis } from './useOpenAnalysis';

/** Asks before `game` leaves the device. Names stay out unless the user includes them each time. */
export function AnalysisSheet({ game, onClose }: { game: Game; onClose: () => void }) {
  const { t } = useTranslation();
  const [includesNames, setIncludesNames] = useState(false);
  const { openAnalysis, isPending, errorMessage } = useOpenAnalysis(onClose);
  return (
    <ConfirmSheet
      title={t('analysis.title')}
      message={t('analysis.publicNotice')}
      confirmLabel={t('analysis.confirm')}
      isBusy={isPending}
      onConfirm={() => openAnalysis(writePgn(game, { isAnonymous: !includesNames }))}
      onCancel={onClose}
    >
      <SwitchRow
        title={t('analysis.includeNames')}
        subtitle={t(includesNames ? 'analysis.namesSent' : 'analysis.namesLeftOut')}
        isOn={includesNames}
        onChange={setIncludesNames}
      />
      {errorMessage !== null && <Notice tone="error" title={errorMessage} />}
    </ConfirmSheet>
  );
}
