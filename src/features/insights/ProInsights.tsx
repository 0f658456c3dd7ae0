import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { TimeCoachChoice } from '../../state/coaching/insightsQueries';
import { useExportInsights } from '../../state/coaching/useExportInsights';
import { useInsightsPlayer } from '../../state/coaching/useInsightsPlayer';
import type { InsightsTab } from '../../ui/coaching/insightsTabs';
import { PlayerPicker } from '../../ui/coaching/PlayerPicker';
import { IconButton } from '../../ui/primitives/IconButton';
import { QueryContent } from '../../ui/screen/QueryContent';
import { Screen } from '../../ui/screen/Screen';
import { TabHeader } from '../../ui/screen/TabHeader';
import { MAX_CONTENT_WIDTH } from '../../ui/theme/tokens';
import { CalendarTab } from './calendar/CalendarTab';
import { EmptyTab } from './EmptyTab';
import { InsightsTabBar } from './InsightsTabBar';
import { HeadToHeadTab } from './scores/HeadToHeadTab';
import { OpeningsTab } from './scores/OpeningsTab';
import { TabScrollView } from './TabScrollView';
import { TimeCoachTab } from './time-coach/TimeCoachTab';

/** The width that the margins, the title and the export button keep beside a long name. */
const RESERVED_HEADER_WIDTH = 226;

export function ProInsights() {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const [tab, setTab] = useState<InsightsTab>('timeCoach');
  const [choice, setChoice] = useState<TimeCoachChoice>({ category: null, interval: 'week' });
  const allowsEveryone = tab === 'timeCoach' || tab === 'calendar';
  const { playersQuery, playerKey, playerName, selectPlayer } = useInsightsPlayer({
    allowsEveryone,
  });
  const { canExport, exportInsights } = useExportInsights();

  function renderTab() {
    if (tab === 'timeCoach') {
      return (
        <TimeCoachTab key={playerKey} playerKey={playerKey} choice={choice} onChoose={setChoice} />
      );
    }
    if (tab === 'calendar') {
      return <CalendarTab key={playerKey} playerKey={playerKey} />;
    }
    if (playerKey === null) {
      return (
        <TabScrollView>
          <EmptyTab tab={tab} />
        </TabScrollView>
      );
    }
    const ScoreTab = tab === 'headToHead' ? HeadToHeadTab : OpeningsTab;
    return <ScoreTab key={playerKey} playerKey={playerKey} />;
  }

  const header = (
    <TabHeader title={t('app.tabs.insights')}>
      <View style={{ maxWidth: Math.min(width, MAX_CONTENT_WIDTH) - RESERVED_HEADER_WIDTH }}>
        <PlayerPicker
          players={playersQuery.data ?? []}
          playerKey={playerKey}
          allowsEveryone={allowsEveryone}
          onSelect={selectPlayer}
        />
      </View>
      <IconButton
        icon={Share}
        label={t('insights.export')}
        isDisabled={!canExport}
        onPress={() => exportInsights({ playerKey, playerName, interval: choice.interval })}
      />
    </TabHeader>
  );

  return (
    <Screen hasTabBar isScrollable={false} header={header}>
      <InsightsTabBar tab={tab} onSelect={setTab} />
      <QueryContent query={playersQuery}>{renderTab}</QueryContent>
    </Screen>
  );
}
