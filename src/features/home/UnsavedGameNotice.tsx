import { useTranslation } from 'react-i18next';

import { useHasSaveFailed, useLiveGameActions } from '../../state/live-game/useLiveGame';
import { Button } from '../../ui/primitives/Button';
import { Notice } from '../../ui/primitives/Notice';

export function UnsavedGameNotice() {
  const { t } = useTranslation();
  const hasSaveFailed = useHasSaveFailed();
  const { retrySave } = useLiveGameActions();
  if (!hasSaveFailed) {
    return null;
  }
  return (
    <Notice tone="error" title={t('home.unsavedGame')} message={t('home.unsavedGameHint')}>
      <Button label={t('common.retry')} onPress={retrySave} />
    </Notice>
  );
}
