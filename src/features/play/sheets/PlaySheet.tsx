import { useTranslation } from 'react-i18next';

import type { LiveGame } from '../../../domain/live-game/liveGame';
import { ConfirmSheet } from '../../../ui/sheets/ConfirmSheet';
import type { PlayNavigation } from '../usePlayNavigation';
import { AdjustSheet } from './AdjustSheet';
import { EndSheet } from './EndSheet';
import { NamesSheet } from './NamesSheet';

export function PlaySheet({ game, navigation }: { game: LiveGame; navigation: PlayNavigation }) {
  const { t } = useTranslation();
  const { sheetName, closeSheet, confirmLeave } = navigation;
  switch (sheetName) {
    case 'names':
      return <NamesSheet names={game.names} onClose={closeSheet} />;
    case 'adjust':
      return <AdjustSheet game={game} onClose={closeSheet} />;
    case 'end':
      return <EndSheet names={game.names} onLeave={confirmLeave} onClose={closeSheet} />;
    case 'leave':
      return (
        <ConfirmSheet
          title={t('play.leave.title')}
          message={t('play.leave.message')}
          confirmLabel={t('play.leave.confirm')}
          cancelLabel={t('play.leave.cancel')}
          onConfirm={confirmLeave}
          onCancel={closeSheet}
        />
      );
    case null:
      return null;
  }
}
