import { useRouter } from 'expo-router';
import Target from 'lucide-react-native/icons/target';

import { describeBarCharts } from '../../../reports/insights/barChartDescriptions';
import { describeFigures } from '../../../reports/insights/figureDescriptions';
import { type TimeCoachChoice, useTimeCoachQuery } from '../../../state/coaching/insightsQueries';
import { useTextContext } from '../../../ui/charts/useGameText';
import { AppText } from '../../../ui/primitives/AppText';
import { ListCard } from '../../../ui/primitives/Card';
import { ListRow } from '../../../ui/primitives/ListRow';
import { QueryContent } from '../../../ui/screen/QueryContent';
import { EmptyTab } from '../EmptyTab';
import { TabScrollView } from '../TabScrollView';
import { BarChartCard } from './BarChartCard';
import { FigureTiles } from './FigureTiles';
import { SuggestionCard } from './SuggestionCard';
import { TimeCoachPickers } from './TimeCoachPickers';
import { VerdictTrendCard } from './VerdictTrendCard';

interface TimeCoachTabProps {
  playerKey: string | null;
  choice: TimeCoachChoice;
  onChoose: (choice: TimeCoachChoice) => void;
}

export function TimeCoachTab({ playerKey, choice, onChoose }: TimeCoachTabProps) {
  const context = useTextContext();
  const router = useRouter();
  const query = useTimeCoachQuery(playerKey, choice);
  return (
    <QueryContent query={query}>
      {(data) => (
        <TabScrollView>
          {data === null ? (
            <EmptyTab tab="timeCoach" />
          ) : (
            <>
              <TimeCoachPickers
                categoryCounts={data.categoryCounts}
                choice={{ ...choice, category: data.coach.category }}
                onChange={(changes) => onChoose({ ...choice, ...changes })}
              />
              <VerdictTrendCard coach={data.coach} />
              <FigureTiles figures={describeFigures(context, data.coach)} />
              <SuggestionCard coach={data.coach} />
              {describeBarCharts(context, data.coach).map((chart) => (
                <BarChartCard key={chart.headline.title} chart={chart} />
              ))}
            </>
          )}
          <ListCard>
            <ListRow
              title={context.t('budgets.title')}
              icon={Target}
              onPress={() => router.navigate('/budgets')}
            />
          </ListCard>
          {data !== null && (
            <AppText variant="caption" color="textMuted" align="center">
              {context.t('insights.verdictHelp')}
            </AppText>
          )}
        </TabScrollView>
      )}
    </QueryContent>
  );
}
