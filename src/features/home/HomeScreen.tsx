import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { STANDARD_PRESETS, TOURNAMENT_PRESETS } from '../../domain/time-control/presets';
import { useSetting } from '../../state/settings/useSettings';
import { useCustomControlsQuery } from '../../state/timeControlQueries';
import { Screen } from '../../ui/screen/Screen';
import { TabHeader } from '../../ui/screen/TabHeader';
import { ControlList } from './ControlList';
import { DraftCard } from './DraftCard';
import { HomeAdSlot } from './HomeAdSlot';
import { PresetGrid } from './PresetGrid';
import { QuickStartCard } from './QuickStartCard';
import { UnfinishedGameSheet } from './UnfinishedGameSheet';
import { UnsavedGameNotice } from './UnsavedGameNotice';
import { useOpenClock } from './useOpenClock';

export function HomeScreen() {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { data: customControls = [] } = useCustomControlsQuery();
  const lastControlId = useSetting('lastControlId');
  const lastControl = [...STANDARD_PRESETS, ...TOURNAMENT_PRESETS, ...customControls].find(
    ({ id }) => id === lastControlId,
  );
  const { pendingControl, selectControl, openClock, clearPendingControl } = useOpenClock();
  return (
    <Screen hasTabBar header={<TabHeader title={t('app.tabs.play')} />} banner={<HomeAdSlot />}>
      {/* Home stays mounted under the clock, where it must not re-render on each press. */}
      {isFocused && <UnsavedGameNotice />}
      {isFocused && <DraftCard />}
      <QuickStartCard lastControl={lastControl} onSelect={selectControl} />
      <PresetGrid onSelect={selectControl} />
      <ControlList onSelect={selectControl} />
      {pendingControl && (
        <UnfinishedGameSheet
          onStart={() => openClock(pendingControl)}
          onClose={clearPendingControl}
        />
      )}
    </Screen>
  );
}
